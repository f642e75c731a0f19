import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingService } from './sharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { url: 'https://api.test/zip', headers: { Authorization: 'Bearer token' }, fileName: 'evidence.zip' };

beforeEach(() => {
  File.downloadFileAsync = jest.fn(async (_url, destination) => {
    destination.create({ overwrite: true });
    return destination as File;
  });
});

it('shares a link as the message, which Android does not drop', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareLink('https://api.test/e/TOKEN');

  expect(share).toHaveBeenCalledWith({ message: 'https://api.test/e/TOKEN' });
});

it('downloads with the given headers into the private cache, replacing an earlier file', async () => {
  const fileUri = await sharingService.downloadFile(REQUEST);

  expect(fileUri).toBe(new File(Paths.cache, 'downloads', 'evidence.zip').uri);
  expect(File.downloadFileAsync).toHaveBeenCalledWith(REQUEST.url, expect.any(File), {
    headers: REQUEST.headers,
    idempotent: true,
  });
});

it('declares the ZIP type for both platforms', async () => {
  await sharingService.shareZip('file:///cache/evidence.zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/evidence.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('deletes downloaded files', async () => {
  const file = new File(await sharingService.downloadFile(REQUEST));
  expect(file.exists).toBe(true);

  sharingService.deleteDownloads();

  expect(file.exists).toBe(false);
});

it('does not fail when there are no downloads to delete', () => {
  sharingService.deleteDownloads();

  expect(() => sharingService.deleteDownloads()).not.toThrow();
});
