import type { AppSwitcherService } from '@/services/appSwitcherService';

/** A browser has no app switcher. */
export const fakeAppSwitcherService: AppSwitcherService = {
  hideSnapshot: async () => undefined,
  showSnapshot: async () => undefined,
};
