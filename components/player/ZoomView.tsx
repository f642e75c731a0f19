import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IDENTITY_ZOOM, scaleZoom, translateZoom } from '@/utils/player/zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Lets the user pinch, pan and double-tap to zoom `children`, which fill the parent. */
export function ZoomView({ children }: PropsWithChildren): ReactElement {
  const zoom = useSharedValue(IDENTITY_ZOOM);
  const size = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, size.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const zoomedIn = scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size.get());
      zoom.set(withTiming(zoom.get().scale > 1 ? IDENTITY_ZOOM : zoomedIn));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
