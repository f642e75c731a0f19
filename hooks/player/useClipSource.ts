import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { clipKeys, fetchPlaybackUrl, isStorageReachable } from '@/api/clips';
import { isTransientError } from '@/api/errors';

/** A signed URL lasts an hour. Its `expires_at` is in the server's clock, which the phone's may not match. */
const URL_RENEWAL_INTERVAL_MS = 50 * 60_000;
/** A video error this soon after the previous one is not caused by an expired URL. */
const MIN_RETRY_INTERVAL_MS = 60_000;

export type ClipFailure = 'unreachable' | 'unplayable';

interface ClipSource {
  url: string | undefined;
  /** Changes with every renewal, even when `url` is the same. */
  signedAtMs: number;
  failure: ClipFailure | undefined;
  handleVideoError: () => Promise<void>;
  handleVideoTimeout: (cause: ClipFailure) => void;
  retry: () => void;
}

/** Provides a valid playback URL for a ready clip, and classifies the failures of its video. */
export function useClipSource(clipId: string): ClipSource {
  const [videoFailure, setVideoFailure] = useState<{ signedAtMs: number; cause: ClipFailure }>();
  const lastErrorAtMs = useRef(0);
  const query = useQuery({
    queryKey: clipKeys.playback(clipId),
    queryFn: () => fetchPlaybackUrl(clipId),
    // A URL that failed is stale, so that reconnecting loads the video again.
    staleTime: ({ state }) => (state.dataUpdatedAt === videoFailure?.signedAtMs ? 0 : URL_RENEWAL_INTERVAL_MS),
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });
  const { data, dataUpdatedAt: signedAtMs } = query;

  async function handleVideoError(): Promise<void> {
    const isRepeated = Date.now() - lastErrorAtMs.current < MIN_RETRY_INTERVAL_MS;
    lastErrorAtMs.current = Date.now();
    if (isRepeated && data) {
      setVideoFailure({ signedAtMs, cause: (await isStorageReachable(data.url)) ? 'unplayable' : 'unreachable' });
      return;
    }
    const { error } = await query.refetch();
    if (error) setVideoFailure({ signedAtMs, cause: classifyRequestError(error) });
  }

  function getFailure(): ClipFailure | undefined {
    if (videoFailure?.signedAtMs === signedAtMs) return videoFailure.cause;
    if (data) return undefined;
    if (query.isPaused) return 'unreachable';
    return query.error ? classifyRequestError(query.error) : undefined;
  }

  const failure = getFailure();
  return {
    url: failure ? undefined : data?.url,
    signedAtMs,
    failure: query.isFetching ? undefined : failure,
    handleVideoError,
    handleVideoTimeout: (cause) => setVideoFailure({ signedAtMs, cause }),
    retry: () => void query.refetch(),
  };
}

function classifyRequestError(error: Error): ClipFailure {
  return isTransientError(error) ? 'unreachable' : 'unplayable';
}
