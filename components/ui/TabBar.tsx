import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import TaskDone01Icon from '@hugeicons/core-free-icons/TaskDone01Icon';
import { HugeiconsIcon } from '@hugeicons/react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import type { TabParamList } from '@/constants/routes';
import { MAX_FONT_SCALE, RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { AppText } from './AppText';
import { BottomFade } from './BottomFade';
import { Touchable } from './Touchable';

const TAB_ICONS = {
  Feed: Notification01Icon,
  Evidence: Link04Icon,
  ReviewLog: TaskDone01Icon,
  Settings: Settings01Icon,
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomOffset, contentPadding } = useTabBarLayout();

  function handlePress(route: { key: string; name: string }): void {
    // useScrollToTop listens for tabPress.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <BottomFade height={contentPadding} />
      <Bar role="tablist" style={SHADOW.floating} $bottom={bottomOffset}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          return (
            <Tab
              key={route.key}
              accessibilityRole="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => handlePress(route)}
            >
              <HugeiconsIcon
                icon={TAB_ICONS[name]}
                size={24}
                strokeWidth={isSelected ? 2 : 1.7}
                color={colors[color]}
              />
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Tab>
          );
        })}
      </Bar>
    </>
  );
}

const Bar = styled.View<{ $bottom: number }>`
  position: absolute;
  right: ${SIZE.tabBarInset}px;
  bottom: ${({ $bottom }) => $bottom}px;
  left: ${SIZE.tabBarInset}px;
  flex-direction: row;
  height: ${SIZE.tabBar}px;
  border-radius: ${RADIUS.tabBar}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;
