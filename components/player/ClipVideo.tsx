import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Spinner } from '@/components/ui/Spinner';
import { useClipSource } from '@/hooks/player/useClipSource';
import { useClipVideo, type ClipVideoOptions } from '@/hooks/player/useClipVideo';

import { VideoStatus } from './VideoStatus';
import { ZoomView } from './ZoomView';

/** A seek within the buffer finishes sooner than this, so it shows no spinner. */
const SPINNER_DELAY_MS = 300;

interface ClipVideoProps extends Pick<ClipVideoOptions, 'isVisible' | 'rate' | 'isMuted'> {
  clipId: string;
}

/** The video of a ready clip. Each renewed URL gets a new player, which resumes at the playhead. */
export function ClipVideo({ clipId, ...options }: ClipVideoProps): ReactElement {
  const { url, signedAtMs, failure, handleVideoError, handleVideoTimeout, retry } = useClipSource(clipId);
  if (failure) return <VideoStatus status={failure} onRetry={retry} />;
  if (url === undefined) return <BufferingIndicator />;
  return <Video key={signedAtMs} url={url} onError={handleVideoError} onTimeout={handleVideoTimeout} {...options} />;
}

function Video(options: ClipVideoOptions): ReactElement {
  const { player, isBuffering, handleFirstFrame } = useClipVideo(options);
  return (
    <>
      <ZoomView>
        <VideoView
          player={player}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          onFirstFrameRender={handleFirstFrame}
          // Android's default surface ignores transforms and opacity.
          surfaceType="textureView"
          style={styles.video}
        />
      </ZoomView>
      {isBuffering && <BufferingIndicator />}
    </>
  );
}

function BufferingIndicator(): ReactElement {
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={[StyleSheet.absoluteFill, styles.indicator]}>
      <Spinner size="large" color="onMedia" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  indicator: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
