import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';

import { EvidenceSheet } from '@/components/evidence/EvidenceSheet';
import { TransactionPlayer } from '@/components/player/TransactionPlayer';
import { TransactionFallback } from '@/components/transaction/TransactionFallback';
import { Fill } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/constants/routes';
import { darkTheme } from '@/constants/theme';
import { usePlayerQueue } from '@/hooks/player/usePlayerQueue';
import { usePlayerSettings } from '@/hooks/player/usePlayerSettings';
import { useSensorOrientation } from '@/hooks/player/useSensorOrientation';
import { useTransactionDetail } from '@/hooks/transaction/useTransactionDetail';
import { selectIsContentHidden, useLockStore } from '@/store/lockStore';

export function ClipPlayerScreen({ route }: RootScreenProps<'ClipPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId, clipId } = route.params;
  const { transaction, query } = useTransactionDetail({ transactionId });
  const queue = usePlayerQueue(transactionId);
  const settings = usePlayerSettings();
  const isContentHidden = useLockStore(selectIsContentHidden);
  const isLocked = useLockStore((state) => state.isLocked);
  const isFocused = useIsFocused();
  const isScreenVisible = isFocused && !isContentHidden;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The Evidence sheet opens in portrait, because the landscape keyboard leaves no room for its fields.
  useSensorOrientation(isFocused && !isLocked && !isSheetVisible);

  // A phone has few video decoders, so a covered player releases the one that it preloads with.
  const preloadedTransaction = isScreenVisible ? queue.nextTransaction : undefined;
  const mountedTransactions = [transaction, preloadedTransaction].filter((mounted) => mounted !== undefined);

  return (
    <ThemeProvider theme={darkTheme}>
      {isScreenVisible && <StatusBar style="light" />}
      <Screen>
        {transaction ? (
          <Fill>
            {mountedTransactions.map((mounted) => (
              <TransactionPlayer
                key={mounted.id}
                transaction={mounted}
                initialClipId={clipId}
                settings={settings}
                queue={queue}
                isPreloading={mounted !== transaction}
                isScreenVisible={isScreenVisible && !isSheetVisible}
                onCreateEvidence={() => setIsSheetVisible(true)}
              />
            ))}
            <EvidenceSheet
              key={transaction.id}
              transaction={transaction}
              isVisible={isSheetVisible}
              onClose={() => setIsSheetVisible(false)}
            />
          </Fill>
        ) : (
          <>
            <StackHeader title={t('player.title')} />
            <TransactionFallback query={query} />
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
