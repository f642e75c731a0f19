import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { clipKeys, fetchThumbnailUrl } from '@/api/clips';

interface ThumbnailUrl {
  url: string;
  renewUrl: () => void;
}

/** Returns `signedUrl` until `renewUrl` reports that it failed to load, and then a newly signed URL. */
export function useThumbnailUrl(clipId: string, signedUrl: string): ThumbnailUrl {
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl === signedUrl;
  const renewal = useQuery({
    queryKey: clipKeys.thumbnail(clipId),
    queryFn: () => fetchThumbnailUrl(clipId),
    enabled: hasFailed,
    gcTime: 0,
  });

  return { url: (hasFailed && renewal.data?.url) || signedUrl, renewUrl: () => setFailedUrl(signedUrl) };
}
