import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AlertTypeBadge } from '@/components/ui/AlertTypeBadge';
import { CardSegment } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, ShrinkingText } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { TONES, type ColorName } from '@/constants/colors';
import { SIZE, SPACING, type TextVariant } from '@/constants/theme';
import type { ReceiptRow } from '@/utils/receipt';

import { SelectionBar } from './SelectionBar';
import { ValueRow } from './ValueRow';

const TEXT_STYLES: Record<ReceiptRow['kind'], { variant: TextVariant; color: ColorName }> = {
  line: { variant: 'label', color: 'textPrimary' },
  noItems: { variant: 'label', color: 'textPrimary' },
  tax: { variant: 'body', color: 'textSecondary' },
  total: { variant: 'amount', color: 'textPrimary' },
  tender: { variant: 'body', color: 'textSecondary' },
};

interface ReceiptRowViewProps {
  row: ReceiptRow;
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
  onPress?: (rowId: string) => void;
}

export const ReceiptRowView = memo(function ReceiptRowView({
  row,
  isFirst,
  isLast,
  isHighlighted = false,
  onPress,
}: ReceiptRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { title, caption, amount, alertType } = row;
  const { variant, color } = TEXT_STYLES[row.kind];
  const flagLabel = alertType && t(`common.alertTypes.${alertType}`);

  return (
    <CardSegment $isFirst={isFirst} $isLast={isLast}>
      <Content
        accessibilityRole={onPress ? 'button' : 'text'}
        aria-label={[title, amount, caption, flagLabel].filter(Boolean).join(', ')}
        aria-selected={isHighlighted}
        activeOpacity={onPress ? 0.6 : 1}
        onPress={onPress && (() => onPress(row.id))}
        $isHighlighted={isHighlighted}
      >
        {row.kind === 'noItems' && <IconTile icon="inbox" tone="neutral" size={40} />}
        <Fill $gap={2}>
          <ValueRow label={title} variant={variant} color={color}>
            <ShrinkingText variant={variant} color={alertType ? TONES[alertType].text : color}>
              {amount}
            </ShrinkingText>
          </ValueRow>
          {caption !== undefined && (
            <ValueRow label={caption} variant="caption" color="textSecondary">
              {alertType && <AlertTypeBadge type={alertType} />}
            </ValueRow>
          )}
        </Fill>
      </Content>
      {isHighlighted && <SelectionBar />}
    </CardSegment>
  );
});

const Content = styled(Touchable)<{ $isHighlighted: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${SIZE.touchTarget}px;
  padding: 10px ${SPACING.card}px;
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'primaryContainer' : 'surface']};
`;
