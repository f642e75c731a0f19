import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Transaction } from '@/api/types';
import { EvidenceSheet } from '@/components/evidence/EvidenceSheet';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { WrappingRow } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useEvidenceDisabledReason } from '@/hooks/evidence/useEvidenceDisabledReason';

/** In a narrower window, the two buttons share a row only when they are compact and have no icons. */
const MIN_REGULAR_WIDTH = 384;

interface TransactionActionsProps {
  transaction: Transaction;
  onWatchClip: () => void;
}

export function TransactionActions({ transaction, onWatchClip }: TransactionActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const disabledReason = useEvidenceDisabledReason(transaction.clips);

  return (
    <>
      <ScreenFooter>
        {disabledReason !== null && <Caption align="center">{disabledReason}</Caption>}
        <WrappingRow $gap={8}>
          <Button
            grows
            variant="secondary"
            isCompact={isCompact}
            icon={isCompact ? undefined : 'link'}
            label={t('transaction.createEvidence')}
            isDisabled={disabledReason !== null}
            onPress={() => setIsSheetVisible(true)}
          />
          <Button
            grows
            isCompact={isCompact}
            icon={isCompact ? undefined : 'play'}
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
