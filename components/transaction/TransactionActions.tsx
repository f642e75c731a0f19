import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/types';
import { EvidenceSheet } from '@/components/evidence/EvidenceSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WrappingRow } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useEvidenceDisabledReason } from '@/hooks/useEvidenceDisabledReason';

interface TransactionActionsProps {
  transaction: Transaction;
  onWatchClip: () => void;
}

export function TransactionActions({ transaction, onWatchClip }: TransactionActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const disabledReason = useEvidenceDisabledReason(transaction.clips);

  return (
    <>
      <ScreenFooter>
        {disabledReason !== null && (
          <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
            {disabledReason}
          </AppText>
        )}
        <WrappingRow $gap={8}>
          <Button
            grows
            variant="secondary"
            icon="link"
            label={t('transaction.createEvidence')}
            isDisabled={disabledReason !== null}
            onPress={() => setIsSheetVisible(true)}
          />
          <Button
            grows
            icon="play"
            label={t('transaction.watchClip')}
            isDisabled={transaction.clips.length === 0}
            onPress={onWatchClip}
          />
        </WrappingRow>
      </ScreenFooter>
      <EvidenceSheet transaction={transaction} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
