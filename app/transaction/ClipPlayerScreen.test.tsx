import { fireEvent, screen } from '@testing-library/react-native';

import * as playerReceipt from '@/components/player/PlayerReceipt';
import { buildAlert, buildClip } from '@/testing/builders';
import { buildEventAt, buildVoidedSale, getTimeAtOffset } from '@/testing/playerBuilders';
import {
  loadVideo,
  playTransaction,
  pressButton,
  renderRoute,
  serveTransactions,
} from '@/testing/renderTransactionScreens';

afterEach(() => jest.restoreAllMocks());

it('starts muted, 3 s before the flagged event', async () => {
  const player = await playTransaction();

  expect(player).toMatchObject({ currentTime: 15, muted: true, playing: true });
  expect(screen.getByText('Jan 9 · 2:41:15 PM CST')).toBeOnTheScreen();
});

it('lets the audio of other apps continue while muted', async () => {
  expect((await playTransaction()).audioMixingMode).toBe('auto');
});

it('seeks to the event of a tapped receipt line', async () => {
  const player = await playTransaction();

  pressButton(/^1 × Coffee/);

  expect(player.currentTime).toBe(4);
  expect(screen.getByLabelText(/^1 × Coffee/)).toBeSelected();
});

it('moves the highlight with playback', async () => {
  const player = await playTransaction();

  player.advanceTime(21);

  expect(screen.getByLabelText('Cash, $1.79')).toBeSelected();
  expect(screen.getByLabelText(/^1 × Carton/)).not.toBeSelected();
});

it('does not re-render the receipt on a playback tick', async () => {
  const renderReceipt = jest.spyOn(playerReceipt, 'PlayerReceipt');
  const player = await playTransaction();
  const initialRenderCount = renderReceipt.mock.calls.length;

  player.advanceTime(2);

  expect(screen.getByText('0:17')).toBeOnTheScreen();
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderReceipt).toHaveBeenCalledTimes(initialRenderCount);
});

it.each([
  ['Next event', 18],
  ['Previous event', 10],
])('seeks on "%s"', async (buttonName, expectedSeconds) => {
  const player = await playTransaction();

  pressButton(buttonName);

  expect(player.currentTime).toBe(expectedSeconds);
});

it('lets a screen reader move the position', async () => {
  const player = await playTransaction();

  fireEvent(screen.getByLabelText('Timeline'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(player.currentTime).toBe(18);
});

it('applies a speed chosen while paused only when playback resumes', async () => {
  const player = await playTransaction();
  pressButton('Pause');

  pressButton(/^Playback speed/);
  pressButton('0.25×');
  expect(player.playing).toBe(false);

  pressButton('Play');
  expect(player.playbackRate).toBe(0.25);
});

it('replays from the start after the end', async () => {
  const player = await playTransaction();
  player.advanceTime(30);

  pressButton('Play');

  expect(player).toMatchObject({ currentTime: 0, playing: true });
});

it('keeps the wall-clock time when the camera changes', async () => {
  const entrance = buildClip({ id: 'clip-2', camera_label: 'Entrance', starts_at: getTimeAtOffset(-7) });
  await playTransaction(buildVoidedSale({ clips: [buildClip(), entrance] }));
  pressButton(/^Void at/);

  pressButton(/^Switch camera/);

  expect((await loadVideo('clip-2')).currentTime).toBe(25);
});

it('keeps seeks inside a file that is shorter than duration_s', async () => {
  const player = await playTransaction(buildVoidedSale(), 8);

  pressButton(/^Void, outside this clip/);

  expect(player).toMatchObject({ currentTime: 8, playing: false });
});

it('shows the drawer event of a no-sale beside a receipt without items', async () => {
  const journal_events = [buildEventAt('no_sale', 10), buildEventAt('drawer_open', 20)];

  await playTransaction(buildVoidedSale({ lines: [], tenders: [], total_cents: 0, journal_events }));

  expect(screen.getByLabelText('Drawer open at 0:20')).toBeOnTheScreen();
  expect(screen.getByText('No items')).toBeOnTheScreen();
});

it('draws hollow markers and a note when the register is 7 minutes ahead of the camera', async () => {
  await playTransaction(buildVoidedSale({ clips: [buildClip({ starts_at: getTimeAtOffset(-420) })] }));

  expect(screen.getByTestId('hollow-marker')).toHaveStyle({ backgroundColor: 'transparent' });
  expect(screen.getByText(/clocks may disagree/)).toBeOnTheScreen();
});

it('preloads the next alert’s video, paused at its start offset', async () => {
  const alerts = [buildAlert({ transaction_id: 'transaction-2' })];
  serveTransactions(
    buildVoidedSale(),
    buildVoidedSale({ id: 'transaction-2', alerts, clips: [buildClip({ id: 'clip-2' })] }),
  );

  renderRoute('ClipPlayer');

  expect(await loadVideo('clip-2')).toMatchObject({ currentTime: 15, playing: false });
});

it('says at the end of the queue how many alerts have no video', async () => {
  const alerts = [buildAlert({ transaction_id: 'transaction-2', clip_status: 'failed' })];
  serveTransactions(buildVoidedSale(), buildVoidedSale({ id: 'transaction-2', alerts }));

  renderRoute('ClipPlayer');

  expect(await screen.findByText('End of the list · 1 alert has no video')).toBeOnTheScreen();
});

it('returns to portrait when it closes', async () => {
  serveTransactions(buildVoidedSale());
  const { orientation } = renderRoute('ClipPlayer');
  await loadVideo();

  pressButton('Rotate to landscape');
  screen.unmount();

  expect(orientation.setOrientation.mock.calls.flat()).toEqual(['sensor', 'landscape', 'portrait']);
});

it('locks to portrait while the Evidence sheet is open', async () => {
  serveTransactions(buildVoidedSale());
  const { orientation } = renderRoute('ClipPlayer');
  await loadVideo();

  pressButton('Create evidence link');

  expect(orientation.setOrientation).toHaveBeenLastCalledWith('portrait');
});
