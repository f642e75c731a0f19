import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Transaction } from '@/api/types';
import { ReceiptRowView } from '@/components/receipt/ReceiptRowView';
import { Button } from '@/components/ui/Button';
import { Fill } from '@/components/ui/Layout';
import type { RootNavigation } from '@/constants/routes';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAutoScroll } from '@/hooks/player/useAutoScroll';
import { usePlayback } from '@/hooks/player/usePlayback';
import { selectActiveMarker } from '@/store/playbackStore';
import { indexMarkersByRowId } from '@/utils/player/markers';
import { buildReceiptRows, getReceiptRowId, type ReceiptRow } from '@/utils/receipt';

/** The receipt, with the active event's row highlighted. Tapping a row seeks to its event. */
export function PlayerReceipt({ transaction }: { transaction: Transaction }): ReactElement {
  const markers = usePlayback((playback) => playback.markers);
  const seekToMarker = usePlayback((playback) => playback.seekToMarker);
  const activeEvent = usePlayback((playback) => selectActiveMarker(playback)?.event);
  const activeRowId = activeEvent && getReceiptRowId(activeEvent, transaction);
  const rows = useMemo(() => buildReceiptRows(transaction), [transaction]);
  const markersByRowId = useMemo(() => indexMarkersByRowId(markers, transaction), [markers, transaction]);
  const eventSeekCount = usePlayback(({ selectedEventId, seekCount }) => (selectedEventId ? seekCount : 0));
  const activeRowIndex = rows.findIndex((row) => row.id === activeRowId);
  const autoScrollProps = useAutoScroll<ReceiptRow>(activeRowIndex, eventSeekCount);

  const handleRowPress = useCallback(
    (rowId: string) => {
      const marker = markersByRowId.get(rowId);
      if (marker) seekToMarker(marker);
    },
    [markersByRowId, seekToMarker],
  );

  return (
    <Viewport>
      <FlashList
        testID="player-receipt"
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <ReceiptRowView
            row={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            isHighlighted={item.id === activeRowId}
            onPress={markersByRowId.has(item.id) ? handleRowPress : undefined}
          />
        )}

        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<DetailLink transactionId={transaction.id} />}
        {...autoScrollProps}
      />
    </Viewport>
  );
}

function DetailLink({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant="link"
      trailingIcon="chevron-right"
      label={t('player.details')}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId }, { pop: true, merge: true })}
    />
  );
}

// Keeps the card's rounded top while its rows scroll.
const Viewport = styled(Fill)`
  margin: 4px ${SPACING.screen}px 0px;
  overflow: hidden;
  border-top-left-radius: ${RADIUS.card}px;
  border-top-right-radius: ${RADIUS.card}px;
`;
