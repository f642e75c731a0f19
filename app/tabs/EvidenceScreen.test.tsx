import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EvidencePackage } from '@/api/types';
import { useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';
import { CST, TRANSACTION_ID } from '@/testing/builders';
import { buildEvidencePackage } from '@/testing/evidenceBuilders';
import { buildFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { EvidenceScreen } from './EvidenceScreen';

// FlashList updates its state from timers, which would otherwise fire outside act().
jest.useFakeTimers();

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const { id: PACKAGE_ID, url: PACKAGE_URL } = buildEvidencePackage();
const DOWNLOADED = { last_downloaded_at: '2099-01-12T18:00:00Z', last_downloaded_at_zone: CST };

function renderScreen(items: EvidencePackage[] = [buildEvidencePackage()]) {
  const { sharing } = buildFakeServices();
  useSessionStore.setState({ session: { token: 'session-token', userId: 'user-1' } });
  mockApi.onGet('/evidence').reply(200, { items, next_cursor: null });
  renderWithProviders(<EvidenceScreen />, { sharing });
  return sharing;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows the empty state', async () => {
  renderScreen([]);

  expect(await screen.findByText('No evidence packages yet.')).toBeOnTheScreen();
});

it('loads the next page with the cursor', async () => {
  const newestPackage = buildEvidencePackage({ id: 'newest', title: 'Newest' });
  mockApi
    .onGet('/evidence', { params: { cursor: null } })
    .reply(200, { items: [newestPackage], next_cursor: 'page-2' });

  renderScreen();

  expect(await screen.findByText('Carton voided')).toBeOnTheScreen();
  expect(screen.getByText('Newest')).toBeOnTheScreen();
});

it.each<[string, Partial<EvidencePackage>]>([
  ['Created Jan 9, 2099 · Expires Feb 8, 2099', {}],
  [
    'Created Jan 9, 2099 · Revoked Jan 11, 2099',
    { status: 'revoked', revoked_at: '2099-01-11T18:00:00Z', revoked_at_zone: CST },
  ],
  ['Not opened yet', {}],
  ['Not opened', { status: 'expired' }],
  ['Opened once', { open_count: 1 }],
  ['Opened 3 times · downloaded Jan 12, 2099', { open_count: 3, ...DOWNLOADED }],
  ['Downloaded Jan 12, 2099', DOWNLOADED],
])('labels a row %p', async (expected, overrides) => {
  renderScreen([buildEvidencePackage(overrides)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('treats a cached active package as expired after expires_at', async () => {
  renderScreen([buildEvidencePackage({ expires_at: '2020-01-01T00:00:00Z' })]);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share again' })).toBeNull();
});

it('opens the transaction of a row', async () => {
  renderScreen();

  await pressButton(/Carton voided/);

  expect(mockNavigate).toHaveBeenCalledWith('TransactionDetail', { transactionId: TRANSACTION_ID });
});

it('says that a deleted transaction is gone instead of opening it', async () => {
  renderScreen([buildEvidencePackage({ transaction_deleted: true })]);

  expect(await screen.findByText(/The store system has deleted this transaction/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Carton voided/ })).toBeDisabled();
});

it('shares the link again', async () => {
  const sharing = renderScreen();

  await pressButton('Share again');

  expect(sharing.shareLink).toHaveBeenCalledWith(PACKAGE_URL);
});

describe('Revoke', () => {
  it('asks first, and warns about downloaded copies', async () => {
    renderScreen();

    await pressButton('Revoke');

    expect(await screen.findByText(/already downloaded can’t be recalled/)).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  it('updates the row even if the list cannot be refetched', async () => {
    renderScreen();
    await pressButton('Revoke');
    mockApi.onPost(`/evidence/${PACKAGE_ID}/revoke`).reply(200, buildEvidencePackage({ status: 'revoked' }));
    mockApi.onGet('/evidence').networkError();

    await pressButton('Revoke link');

    expect(await screen.findByText('Revoked', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('says that the link may still work after a failure', async () => {
    mockApi.onPost().networkError();
    renderScreen();
    await pressButton('Revoke');

    await pressButton('Revoke link');

    expect(await screen.findByText(/The link may still work/)).toBeOnTheScreen();
  });
});

describe('Save ZIP', () => {
  async function downloadWhileLocked() {
    useLockStore.setState({ isLocked: true });
    const sharing = renderScreen();
    await pressButton('Save ZIP');
    await screen.findByRole('button', { name: 'Save ZIP', busy: true });
    return sharing;
  }

  it('shares the ZIP of a revoked package', async () => {
    const sharing = renderScreen([buildEvidencePackage({ status: 'revoked' })]);

    await pressButton('Save ZIP');

    await waitFor(() => expect(sharing.shareZip).toHaveBeenCalledWith('file:///cache/evidence.zip'));
    expect(sharing.downloadFile).toHaveBeenCalledWith({
      url: `/evidence/${PACKAGE_ID}/download`,
      headers: { Authorization: 'Bearer session-token' },
      fileName: 'evidence-2099-01-09-1b9d6bcd.zip',
    });
  });

  it('reports a failed download', async () => {
    renderScreen().downloadFile.mockRejectedValue(new Error('status 503'));

    await pressButton('Save ZIP');

    expect(await screen.findByText(/Couldn’t download the ZIP/)).toBeOnTheScreen();
  });

  it('opens the share sheet only after the app is unlocked', async () => {
    const sharing = await downloadWhileLocked();
    expect(sharing.shareZip).not.toHaveBeenCalled();

    await act(async () => useLockStore.setState({ isLocked: false }));

    expect(sharing.shareZip).toHaveBeenCalled();
  });

  it('deletes the download when the user signs out from the lock', async () => {
    const sharing = await downloadWhileLocked();

    await act(async () => {
      useSessionStore.setState({ session: null });
      useLockStore.setState({ isLocked: false });
    });

    expect(sharing.shareZip).not.toHaveBeenCalled();
    expect(sharing.deleteDownloads).toHaveBeenCalled();
  });
});
