import { httpClient } from './httpClient';
import type { SignedUrl } from './types';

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
