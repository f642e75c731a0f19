import type { OrientationService } from '@/services/orientationService';

/** Swaps the sides of the desktop preview's iframe. A page outside that iframe can't rotate itself. */
export const fakeOrientationService: OrientationService = {
  async setOrientation(orientation) {
    const frame = window.frameElement as HTMLElement | null;
    const isLandscape = window.innerWidth > window.innerHeight;
    if (!frame || orientation === 'sensor' || isLandscape === (orientation === 'landscape')) return;
    Object.assign(frame.style, { width: frame.style.height, height: frame.style.width });
  },
};
