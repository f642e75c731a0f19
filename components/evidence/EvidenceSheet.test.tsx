import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Clip } from '@/api/types';
import { buildClip, buildTransaction, TRANSACTION_ID } from '@/testing/builders';
import { buildEvidencePackage } from '@/testing/evidenceBuilders';
import { buildFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { EvidenceSheet } from './EvidenceSheet';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const CREATED_PACKAGE = buildEvidencePackage();
const ENTRANCE_CLIP = buildClip({ id: 'clip-2', camera_label: 'Entrance' });

function renderSheet(clips: Clip[] = [buildClip(), ENTRANCE_CLIP]) {
  const { sharing } = buildFakeServices();
  const buildSheet = (isVisible: boolean) => (
    <EvidenceSheet
      transaction={buildTransaction({ clips })}
      isVisible={isVisible}
      onClose={() => view.rerender(buildSheet(false))}
    />
  );
  const view = renderWithProviders(buildSheet(true), { sharing });
  return { sharing, reopenSheet: () => view.rerender(buildSheet(true)) };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitTitle(title = 'Carton voided') {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  pressButton('Create');
}

async function createLink() {
  mockApi.onPost('/evidence').reply(200, CREATED_PACKAGE);
  submitTitle();
  await screen.findByText(CREATED_PACKAGE.url);
}

function listSentInputs() {
  return mockApi.history.post.map((request) => JSON.parse(request.data));
}

describe('form', () => {
  it('includes every clip and expires in 30 days by default', async () => {
    renderSheet();

    await createLink();

    expect(listSentInputs()).toEqual([
      {
        id: expect.any(String),
        transaction_id: TRANSACTION_ID,
        title: 'Carton voided',
        note: null,
        clip_ids: ['clip-1', 'clip-2'],
        expires_in_days: 30,
      },
    ]);
  });

  it('sends the chosen note, clips and expiry', async () => {
    renderSheet();
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Watch the drawer. ');
    fireEvent.press(screen.getByRole('checkbox', { name: /Counter/ }));
    fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

    await createLink();

    expect(listSentInputs()).toMatchObject([{ note: 'Watch the drawer.', clip_ids: ['clip-2'], expires_in_days: 7 }]);
  });

  it.each(['', ' ab ', '🧾🧾', 'a'.repeat(81)])('rejects the title %p', (title) => {
    renderSheet();

    submitTitle(title);

    expect(screen.getByText('Enter a title of 3 to 80 characters.')).toBeOnTheScreen();
  });

  it('rejects a note of 501 characters without truncating it', () => {
    renderSheet();

    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'a'.repeat(501));

    expect(screen.getByText('Shorten the note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByText('501/500')).toBeOnTheScreen();
  });

  it('sends nothing while no clip is included', async () => {
    renderSheet([buildClip()]);
    fireEvent.press(screen.getByRole('checkbox'));

    submitTitle('Without clips');
    expect(screen.getByText('Include at least one clip.')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('checkbox'));
    await createLink();

    expect(listSentInputs()).toMatchObject([{ title: 'Carton voided' }]);
  });

  it('disables and omits a processing clip', async () => {
    renderSheet([buildClip(), { ...ENTRANCE_CLIP, status: 'processing' }]);
    expect(screen.getByRole('checkbox', { name: 'Entrance, Still processing' })).toBeDisabled();

    await createLink();

    expect(listSentInputs()).toMatchObject([{ clip_ids: ['clip-1'] }]);
  });

  it.each([
    { isOnline: false, status: 'ready', reason: 'Connect to create an evidence link.' },
    { isOnline: true, status: 'processing', reason: /need a finished clip/ },
    { isOnline: true, status: 'failed', reason: /need a playable clip/ },
  ] as const)('disables Create with the reason $reason', ({ isOnline, status, reason }) => {
    onlineManager.setOnline(isOnline);

    renderSheet([buildClip({ status })]);

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('keeps the draft after its screen unmounts', () => {
    renderSheet();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Unfinished');
    screen.unmount();

    renderSheet();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
  });
});

describe('submission', () => {
  it('retries a failed request with the same id and draft', async () => {
    mockApi.onPost('/evidence').networkErrorOnce().onPost('/evidence').reply(200, CREATED_PACKAGE);
    renderSheet();
    submitTitle();
    await screen.findByText(/No connection. Your draft is kept/);

    pressButton('Create');

    await screen.findByText(CREATED_PACKAGE.url);
    const [firstInput, secondInput] = listSentInputs();
    expect(secondInput).toEqual(firstInput);
  });

  it('sends one id for a double tap', async () => {
    mockApi.onPost('/evidence').reply(200, CREATED_PACKAGE);
    renderSheet();

    submitTitle();
    pressButton('Create');

    await screen.findByText(CREATED_PACKAGE.url);
    expect(new Set(listSentInputs().map((input) => input.id)).size).toBe(1);
  });

  it('names the clip that could not be archived', async () => {
    mockApi.onPost('/evidence').reply(502, { code: 'archive_failed', clip_id: ENTRANCE_CLIP.id });
    renderSheet();

    submitTitle();

    expect(await screen.findByText(/Couldn’t archive the Entrance clip/)).toBeOnTheScreen();
  });

  it('uses a new id after reporting that an earlier attempt succeeded', async () => {
    mockApi.onPost('/evidence').replyOnce(409, { code: 'id_conflict' });
    renderSheet();
    submitTitle();
    await screen.findByText(/Your earlier attempt went through/);

    await createLink();

    const [firstInput, secondInput] = listSentInputs();
    expect(secondInput.id).not.toBe(firstInput.id);
  });

  it('shows a link that was created while the sheet was closed', async () => {
    mockApi.onPost('/evidence').reply(200, CREATED_PACKAGE);
    const { reopenSheet } = renderSheet();
    submitTitle();
    pressButton('Close');
    await screen.findAllByText('Evidence link ready');

    reopenSheet();

    expect(await screen.findByText(CREATED_PACKAGE.url)).toBeOnTheScreen();
  });
});

describe('created link', () => {
  it('is copied to the clipboard', async () => {
    renderSheet();
    await createLink();

    pressButton('Copy');

    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(CREATED_PACKAGE.url);
  });

  it('is passed to the share sheet', async () => {
    const { sharing } = renderSheet();
    await createLink();

    pressButton('Share');

    expect(sharing.shareLink).toHaveBeenCalledWith(CREATED_PACKAGE.url);
  });

  it('is replaced by an empty form at the next opening', async () => {
    const { reopenSheet } = renderSheet();
    await createLink();
    pressButton('Close');

    reopenSheet();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});
