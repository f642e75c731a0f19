import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { useLockStore } from '@/store/lockStore';
import { buildAlert, buildClip, buildReview } from '@/testing/builders';
import { buildVoidedSale } from '@/testing/playerBuilders';
import {
  getPendingAlertIds,
  loadVideo,
  playTransaction,
  pressButton,
  serveTransactions,
} from '@/testing/renderTransactionScreens';

it('reviews every alert of the transaction after 5 s of playback', async () => {
  const alerts = [buildAlert({ id: 'void' }), buildAlert({ id: 'refund', type: 'refund' })];
  const player = await playTransaction(buildVoidedSale({ alerts }));

  player.advanceTime(4.75);
  expect(getPendingAlertIds()).toEqual([]);

  player.advanceTime(0.25);
  expect(getPendingAlertIds()).toEqual(['void', 'refund']);
  expect(screen.getByText('Marked reviewed')).toBeOnTheScreen();
  expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
});

it('stays reviewed when a refetch arrives before the server has the review', async () => {
  (await playTransaction()).advanceTime(5);

  serveTransactions(buildVoidedSale({ store_name: 'Refetched store' }));
  await act(() => queryClient.refetchQueries({ queryKey: transactionKeys.all }));

  await screen.findByText('Refetched store');
  expect(screen.getByText('Reviewed')).toBeOnTheScreen();
});

it('counts no time for a seek', async () => {
  const player = await playTransaction();

  pressButton(/^Tender at/);
  player.advanceTime(1);

  expect(getPendingAlertIds()).toEqual([]);
});

it('adds up the time watched on each camera', async () => {
  const counterPlayer = await playTransaction(buildVoidedSale({ clips: [buildClip(), buildClip({ id: 'clip-2' })] }));
  counterPlayer.advanceTime(3);

  pressButton(/^Switch camera/);
  (await loadVideo('clip-2')).advanceTime(2);

  expect(getPendingAlertIds()).toEqual(['alert-1']);
});

it('reviews a clip under 5 s once it has played through', async () => {
  const player = await playTransaction(buildVoidedSale({ clips: [buildClip({ duration_s: 3 })] }), 3);

  player.advanceTime(3);

  expect(getPendingAlertIds()).toEqual(['alert-1']);
});

it('does not count the time on another camera as playing a short clip through', async () => {
  const clips = [buildClip(), buildClip({ id: 'clip-2', duration_s: 2 })];
  (await playTransaction(buildVoidedSale({ clips }))).advanceTime(2);

  pressButton(/^Switch camera/);
  await loadVideo('clip-2', 2);

  expect(getPendingAlertIds()).toEqual([]);
});

it.each([
  ['the lock', () => act(() => void useLockStore.setState({ isLocked: true }))],
  ['Notification Center', () => act(() => void useLockStore.setState({ appStatus: 'inactive' }))],
  ['another screen', () => pressButton('Transaction details')],
  ['the evidence sheet', () => pressButton('Create evidence link')],
])('pauses and counts no time under %s', async (_, coverPlayer) => {
  const player = await playTransaction();

  coverPlayer();
  player.advanceTime(10);

  expect(player.playing).toBe(false);
  expect(getPendingAlertIds()).toEqual([]);
});

it.each([
  ['a colleague', 'user-2', ['alert-1']],
  ['the user', 'user-1', []],
])('queues a review only if the existing one, by %s, is not the user’s', async (_, user_id, expectedAlertIds) => {
  const player = await playTransaction(buildVoidedSale({ reviews: [buildReview({ alert_id: 'alert-1', user_id })] }));

  player.advanceTime(5);

  expect(getPendingAlertIds()).toEqual(expectedAlertIds);
});
