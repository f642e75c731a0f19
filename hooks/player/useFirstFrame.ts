import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';

interface FirstFrame {
  /** True while `player` has neither a supported video track nor a rendered frame. */
  isFrameMissing: boolean;
  handleFirstFrame: () => void;
}

/**
 * A phone plays a file whose video codec it lacks as a black picture, without an error.
 * Android also reports a track above its rated resolution as unsupported, and may still decode it.
 */
export function useFirstFrame(player: VideoPlayer): FirstFrame {
  const [hasSupportedTrack, setHasSupportedTrack] = useState(true);
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);

  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    setHasSupportedTrack(availableVideoTracks.some((track) => track.isSupported));
  });

  return { isFrameMissing: !hasSupportedTrack && !hasRenderedFrame, handleFirstFrame: () => setHasRenderedFrame(true) };
}
