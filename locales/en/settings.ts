export const settings = {
  roles: { reviewer: 'Reviewer at {{organization}}', admin: 'Admin at {{organization}}' },
  profileUnavailable: 'Couldn’t load your profile',
  stores: {
    title: 'Your stores',
    assigned_one: '1 assigned store',
    assigned_other: '{{count, number}} assigned stores',
    all_one: '1 store',
    all_other: 'All {{count, number}} stores',
  },
  security: {
    title: 'Security',
    lock: 'Lock with {{method}}',
    unavailable: 'Set a passcode on this phone to use the lock.',
  },
  notifications: {
    title: 'Notifications',
    master: 'Push notifications',
    channelName: 'Alerts',
    permissionDenied: 'Notifications off in system settings',
    openSettings: 'Open Settings',
    serverDisabled: 'Push notifications are unavailable. Your organization hasn’t set them up.',
    registrationFailed: 'Push notifications are unavailable on this phone right now. Alerts still appear in the feed.',
    saveFailed: 'Couldn’t save. Check your connection.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This removes saved alerts and receipts from this phone, and stops its notifications.',
    pendingReviews_one: '1 review hasn’t been sent and will be lost. Connect first to keep it.',
    pendingReviews_other: '{{count}} reviews haven’t been sent and will be lost. Connect first to keep them.',
  },
  version: 'Tillsight {{version}}',
} as const;
