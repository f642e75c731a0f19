import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE, RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { useLiveFeedStore } from '@/store/liveFeedStore';
import { formatCount } from '@/utils/formatCount';

interface NewAlertsPillProps {
  onPress: () => Promise<void>;
}

/** Floats above the list, and reads the count itself, so that a live alert re-renders and moves no row. */
export function NewAlertsPill({ onPress }: NewAlertsPillProps): ReactElement | null {
  const { t } = useTranslation();
  const newAlertCount = useLiveFeedStore((state) => state.newAlertIds.size);
  const hasMissedEvents = useLiveFeedStore((state) => state.hasMissedEvents);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await onPress();
    setIsBusy(false);
  }

  if (newAlertCount === 0 && !hasMissedEvents) return null;
  const label = hasMissedEvents ? t('feed.showLatest') : t('feed.newAlerts', { total: formatCount(newAlertCount) });
  return (
    <Overlay>
      <Animated.View entering={FadeInUp}>
        <TouchTarget aria-label={label} aria-busy={isBusy} disabled={isBusy} onPress={handlePress}>
          <Pill style={SHADOW.floating} $gap={6}>
            {isBusy ? <Spinner color="background" /> : <Icon name="arrow-up" size={16} color="background" />}
            <AppText variant="label" color="background" maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
              {label}
            </AppText>
          </Pill>
        </TouchTarget>
      </Animated.View>
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  top: 0px;
  align-self: center;
`;

const TouchTarget = styled(Touchable)`
  min-height: ${SIZE.touchTarget}px;
  padding-top: 2px;
`;

const Pill = styled(Row)`
  min-height: 34px;
  padding: 4px 16px 4px 12px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
