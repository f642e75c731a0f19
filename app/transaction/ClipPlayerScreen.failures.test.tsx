import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { buildClip, TRANSACTION_ID } from '@/testing/builders';
import { mockApi } from '@/testing/mockApi';
import { buildVoidedSale } from '@/testing/playerBuilders';
import {
  findVideoPlayer,
  getPendingAlertIds,
  loadVideo,
  playTransaction,
  pressButton,
  renderRoute,
  serveTransactions,
} from '@/testing/renderTransactionScreens';

const mockStorage = new MockAdapter(axios);

afterEach(() => {
  mockStorage.reset();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Opens a clip whose video fails on its first URL and on the renewed one. */
async function openFailingClip() {
  serveTransactions(buildVoidedSale());
  renderRoute('ClipPlayer');
  await (await findVideoPlayer('signature=1')).emitStatus('error');
  await (await findVideoPlayer('signature=2')).emitStatus('error');
}

it.each([
  ['Processing…', [buildClip({ status: 'processing' })]],
  ['Clip unavailable', [buildClip({ status: 'failed' })]],
  ['No video', []],
])('shows "%s" with the receipt', async (expectedMessage, clips) => {
  serveTransactions(buildVoidedSale({ clips }));

  renderRoute('ClipPlayer');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('1 × Carton')).toBeOnTheScreen();
});

it.each([
  ['is missing', 404],
  ['cannot be decoded', 206],
])('shows "Clip unavailable" and records no review when the file %s', async (_, storageStatus) => {
  mockStorage.onGet().reply(storageStatus);

  await openFailingClip();

  expect(await screen.findByText('Clip unavailable')).toBeOnTheScreen();
  expect(screen.getByText('1 × Carton')).toBeOnTheScreen();
  expect(getPendingAlertIds()).toEqual([]);
});

describe('a file whose video track the phone does not support', () => {
  async function loadUnsupportedFile() {
    serveTransactions(buildVoidedSale());
    renderRoute('ClipPlayer');
    const player = await findVideoPlayer();
    await player.loadFile(45, { isSupported: false });
    return player;
  }

  it('shows "Clip unavailable" and records no review', async () => {
    jest.useFakeTimers();
    const player = await loadUnsupportedFile();

    player.advanceTime(5);
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText('Clip unavailable')).toBeOnTheScreen();
    expect(getPendingAlertIds()).toEqual([]);
  });

  it('plays if the phone renders a frame anyway', async () => {
    const player = await loadUnsupportedFile();

    fireEvent(screen.UNSAFE_getByProps({ player }), 'firstFrameRender');

    expect(player.playing).toBe(true);
  });
});

it('offers a retry when storage is unreachable', async () => {
  mockStorage.onGet().networkError();
  await openFailingClip();
  await screen.findByText('Connect to watch clips');

  pressButton('Try again');

  expect((await loadVideo('signature=3')).playing).toBe(true);
});

it('shows "Connect to watch clips" when the server does not sign a URL in time', async () => {
  serveTransactions(buildVoidedSale());
  mockApi.onGet(/playback$/).timeout();

  renderRoute('ClipPlayer');

  expect(await screen.findByText('Connect to watch clips')).toBeOnTheScreen();
});

it('shows "Connect to watch clips" after 15 s of buffering', async () => {
  jest.useFakeTimers();
  const player = await playTransaction();

  await player.emitStatus('loading');
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Connect to watch clips')).toBeOnTheScreen();
});

it('starts playing when the connection returns', async () => {
  queryClient.setQueryData(transactionKeys.byId(TRANSACTION_ID), buildVoidedSale());
  serveTransactions(buildVoidedSale());
  onlineManager.setOnline(false);
  renderRoute('ClipPlayer');
  await screen.findByText('Connect to watch clips');

  act(() => onlineManager.setOnline(true));

  expect((await loadVideo()).playing).toBe(true);
});

it('queues the review when buffered video plays on after the connection drops', async () => {
  const player = await playTransaction();

  act(() => onlineManager.setOnline(false));
  player.advanceTime(5);

  expect(getPendingAlertIds()).toEqual(['alert-1']);
});

it('renews the URL at the same position after 61 idle minutes', async () => {
  (await playTransaction()).advanceTime(2);
  pressButton('Pause');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60_000);
  act(() => focusManager.onFocus());

  expect(await loadVideo('signature=2')).toMatchObject({ currentTime: 17, playing: false });
});

it('renews the URL at the same position when storage refuses it during playback', async () => {
  const player = await playTransaction();
  player.advanceTime(2);

  await player.emitStatus('error');

  expect(await loadVideo('signature=2')).toMatchObject({ currentTime: 17, playing: true });
});

it('keeps playing when the transaction is refetched', async () => {
  const player = await playTransaction();
  player.advanceTime(2);

  serveTransactions(
    buildVoidedSale({ clips: [buildClip({ id: 'clip-0' }), buildClip({ thumbnail_url: '/new.jpg' })] }),
  );
  await act(() => queryClient.refetchQueries({ queryKey: transactionKeys.all }));
  await screen.findByLabelText(/^Switch camera/);

  expect(player).toMatchObject({ currentTime: 17, playing: true });
});
