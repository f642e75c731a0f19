import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';

import { RADIUS } from '@/constants/theme';
import { TIME_UPDATE_INTERVAL_SECONDS } from '@/hooks/player/useClipVideo';
import { usePlayback, usePlaybackStore } from '@/hooks/player/usePlayback';
import { selectIsVideoLoaded, type PlaybackState } from '@/store/playbackStore';

import { TimelineCaption } from './TimelineCaption';

/** The space on each side of the track, which fits half of a marker at either end. */
export const TRACK_INSET = 28;
const TRACK_HEIGHT = 6;
const THUMB_DIAMETER = 18;
const TICK_ANIMATION = { duration: TIME_UPDATE_INTERVAL_SECONDS * 1000, easing: Easing.linear };

interface ScrubberProps {
  trackWidth: number;
  durationSeconds: number;
}

function selectProgress({ clip, playhead }: PlaybackState): number {
  return clip?.duration_s ? Math.min(playhead.offsetSeconds / clip.duration_s, 1) : 0;
}

/** The draggable track. Its thumb moves on the UI thread, so neither playback nor a drag re-renders it. */
export function Scrubber({ trackWidth, durationSeconds }: ScrubberProps): ReactElement {
  const store = usePlaybackStore();
  const seekToOffset = usePlayback((playback) => playback.seekToOffset);
  const setScrubbing = usePlayback((playback) => playback.setScrubbing);
  const isVideoLoaded = usePlayback(selectIsVideoLoaded);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(selectProgress(store.getState()));
    return store.subscribe((playback, previous) => {
      const target = selectProgress(playback);
      if (playback.isScrubbing || target === selectProgress(previous)) return;
      const isTick = playback.playhead.playedSeconds > previous.playhead.playedSeconds;
      progress.set(isTick ? withTiming(target, TICK_ANIMATION) : target);
    });
  }, [store, progress]);

  function handleDrag({ x }: { x: number }): void {
    'worklet';
    progress.set(clamp((x - TRACK_INSET) / trackWidth, 0, 1));
    scheduleOnRN(seekToOffset, progress.get() * durationSeconds);
  }

  const drag = Gesture.Pan()
    .enabled(isVideoLoaded)
    .minDistance(0)
    .onBegin((event) => {
      scheduleOnRN(setScrubbing, true);
      handleDrag(event);
    })
    .onUpdate(handleDrag)
    .onFinalize(() => {
      scheduleOnRN(setScrubbing, false);
    });

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * trackWidth }] }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * trackWidth }] }));

  return (
    <GestureDetector gesture={drag}>
      <TouchArea testID="scrubber" collapsable={false}>
        <View>
          <Track>{isVideoLoaded && <TrackFill style={fillStyle} />}</Track>
          {isVideoLoaded && <Thumb style={thumbStyle} />}
        </View>
        <TimelineCaption durationSeconds={durationSeconds} />
      </TouchArea>
    </GestureDetector>
  );
}

const TouchArea = styled.View`
  gap: 10px;
  margin-top: 32px;
  padding: 12px ${TRACK_INSET}px 2px;
`;

const Track = styled.View`
  height: ${TRACK_HEIGHT}px;
  overflow: hidden;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const TrackFill = styled(Animated.View)`
  height: ${TRACK_HEIGHT}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const Thumb = styled(Animated.View)`
  position: absolute;
  top: ${(TRACK_HEIGHT - THUMB_DIAMETER) / 2}px;
  left: ${-THUMB_DIAMETER / 2}px;
  width: ${THUMB_DIAMETER}px;
  height: ${THUMB_DIAMETER}px;
  border-width: 4px;
  border-color: ${({ theme }) => theme.colors.primary};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.onMedia};
`;
