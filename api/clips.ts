import axios from 'axios';

import { isTransientError } from './errors';
import { httpClient } from './httpClient';
import type { SignedUrl } from './types';

const PROBE_TIMEOUT_MS = 5000;

export const clipKeys = {
  playback: (clipId: string) => ['clipPlayback', clipId] as const,
  thumbnail: (clipId: string) => ['clipThumbnail', clipId] as const,
};

export async function fetchPlaybackUrl(clipId: string): Promise<SignedUrl> {
  const response = await httpClient.get<SignedUrl>(`/clips/${clipId}/playback`);
  return response.data;
}

export async function fetchThumbnailUrl(clipId: string): Promise<SignedUrl> {
  const response = await httpClient.get<SignedUrl>(`/clips/${clipId}/thumbnail`);
  return response.data;
}

/** True when storage answers a request for `signedUrl`, even with a refusal. Bypasses `httpClient` to omit the token. */
export async function isStorageReachable(signedUrl: string): Promise<boolean> {
  try {
    await axios.get(signedUrl, { headers: { Range: 'bytes=0-0' }, timeout: PROBE_TIMEOUT_MS });
    return true;
  } catch (error) {
    return !isTransientError(error);
  }
}
