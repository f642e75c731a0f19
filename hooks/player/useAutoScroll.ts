import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlaybackStore } from './usePlayback';

const USER_SCROLL_TIMEOUT_MS = 4000;

interface AutoScrollProps<Item> extends Pick<FlashListProps<Item>, 'onLoad' | 'onScrollBeginDrag' | 'onScrollEndDrag'> {
  ref: RefObject<FlashListRef<Item> | null>;
}

/** Returns list props that keep row `index` in view. A drag suspends that for 4 s, or until the next seek. */
export function useAutoScroll<Item>(index: number): AutoScrollProps<Item> {
  const store = usePlaybackStore();
  const listRef = useRef<FlashListRef<Item>>(null);
  const resumeAtMs = useRef(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const isAnimated = !useReducedMotion();

  useEffect(
    () =>
      store.subscribe((playback, previous) => {
        if (playback.seekCount !== previous.seekCount) resumeAtMs.current = 0;
      }),
    [store],
  );

  useEffect(() => {
    if (!isListLoaded || index < 0 || Date.now() < resumeAtMs.current) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
  }, [index, isListLoaded, isAnimated]);

  return {
    ref: listRef,
    onLoad: () => setIsListLoaded(true),
    onScrollBeginDrag: () => {
      resumeAtMs.current = Infinity;
    },
    onScrollEndDrag: () => {
      resumeAtMs.current = Date.now() + USER_SCROLL_TIMEOUT_MS;
    },
  };
}
