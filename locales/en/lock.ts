export const lock = {
  methods: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    fingerprint: 'fingerprint',
    biometrics: 'biometrics',
    passcode: 'passcode',
    none: 'passcode',
  },
  prompts: { unlock: 'Unlock Tillsight', enable: 'Turn on the lock', disable: 'Turn off the lock' },
  settingUnchanged: 'Couldn’t confirm it’s you. The lock wasn’t changed.',
  setup: {
    title: 'Lock with {{method}}',
    message: 'Keep clips and receipts private when someone else has your phone.',
    timeoutBenefit: 'Locks after 30 seconds away',
    switcherBenefit: 'Hidden in the app switcher',
    settingsBenefit: 'Change it later in Settings',
    enable: 'Use {{method}}',
    decline: 'Not now',
    unavailableTitle: 'This phone has no passcode',
    unavailableMessage:
      'Tillsight locks with your phone’s own passcode or biometrics. Set a passcode in system settings, then turn on the lock in Tillsight’s Settings tab.',
    continue: 'Continue without a lock',
  },
  title: 'Tillsight is locked',
  messages: {
    locked: 'Unlock to see your alerts.',
    alertWaiting: 'Unlock to open the alert.',
    failed: 'Couldn’t confirm it’s you. Try again.',
    passcodeOffered: 'Try again, or use your phone’s passcode.',
    passcodeRemoved:
      'This phone no longer has a passcode. Set one in system settings, or sign out and use your password.',
  },
  unlock: 'Unlock with {{method}}',
  usePasscode: 'Use passcode',
} as const;
