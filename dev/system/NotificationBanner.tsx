import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Logo } from '@/components/ui/Logo';
import { useLockStore } from '@/store/lockStore';

import { useSystemColors } from './systemColors';

const BANNER_DURATION_MS = 6000;

interface Banner {
  title: string;
  body: string;
  onPress: () => void;
}

const useBannerStore = create<{ banner?: Banner }>(() => ({}));

export function showBanner(banner: Banner): void {
  useBannerStore.setState({ banner });
}

export function hideBanner(): void {
  useBannerStore.setState({ banner: undefined });
}

/** Imitates the system's notification banner. It stays while the app is in the background. */
export function NotificationBanner(): ReactElement | null {
  const banner = useBannerStore((state) => state.banner);
  const isInBackground = useLockStore((state) => state.appStatus === 'background');
  const colors = useSystemColors();
  useEffect(() => {
    if (!banner || isInBackground) return undefined;
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, isInBackground]);

  function handlePress(): void {
    hideBanner();
    banner?.onPress();
  }

  if (!banner) return null;
  return (
    <Animated.View entering={SlideInUp} style={[styles.banner, { backgroundColor: colors.panel }]}>
      <Pressable role="link" aria-label={`Notification: ${banner.title}`} onPress={handlePress} style={styles.content}>
        <Logo size={38} />
        <View style={styles.texts}>
          <Text numberOfLines={1} style={[styles.title, { color: colors.text }]}>
            {banner.title}
          </Text>
          <Text numberOfLines={1} style={[styles.body, { color: colors.text }]}>
            {banner.body}
          </Text>
        </View>
        <Text style={[styles.time, { color: colors.secondaryText }]}>now</Text>
      </Pressable>
      <Pressable role="button" aria-label="Dismiss banner" onPress={hideBanner} style={styles.dismissButton}>
        <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    right: 8,
    left: 8,
    borderRadius: 24,
    boxShadow: '0px 8px 32px rgba(0, 0, 0, 0.28)',
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 14, paddingHorizontal: 14 },
  texts: { flex: 1, gap: 1 },
  title: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15 },
  time: { alignSelf: 'flex-start', fontSize: 13 },
  dismissButton: { alignItems: 'center', paddingVertical: 7 },
  handle: { width: 36, height: 4, borderRadius: 2, opacity: 0.4 },
});
