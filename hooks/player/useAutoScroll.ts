import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const USER_SCROLL_TIMEOUT_MS = 4000;

interface AutoScrollProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
  onLoad: () => void;
  onTouchStart: () => void;
  onScrollBeginDrag: () => void;
  onScrollEndDrag: () => void;
}

/** Returns list props that keep row `index` in view. A touch suspends that for 4 s, or until `resumeKey` changes. */
export function useAutoScroll<Item>(index: number, resumeKey: number): AutoScrollProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const resumeAtMs = useRef(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    resumeAtMs.current = 0;
  }, [resumeKey]);

  useEffect(() => {
    if (!isListLoaded || index < 0 || Date.now() < resumeAtMs.current) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
  }, [index, resumeKey, isListLoaded, isAnimated]);

  function suspendScrolling(durationMs: number): void {
    resumeAtMs.current = Date.now() + durationMs;
  }

  return {
    ref: listRef,
    onLoad: () => setIsListLoaded(true),
    onTouchStart: () => suspendScrolling(USER_SCROLL_TIMEOUT_MS),
    onScrollBeginDrag: () => suspendScrolling(Infinity),
    onScrollEndDrag: () => suspendScrolling(USER_SCROLL_TIMEOUT_MS),
  };
}
