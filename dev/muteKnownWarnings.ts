// Libraries log these in normal use, which would open an overlay on a phone and fill the terminal.
const KNOWN_WARNINGS = [
  // fakePush replaces the module.
  /^\[?`?expo-notifications/,
  // react-native-modal causes the rest.
  /^Accessing element\.ref was removed in React 19/,
  /^Animated: `useNativeDriver` is not supported/,
  /^InteractionManager has been deprecated/,
];

for (const level of ['warn', 'error'] as const) {
  const logMessage = console[level];
  console[level] = (message, ...details) => {
    if (!KNOWN_WARNINGS.some((pattern) => pattern.test(String(message)))) logMessage(message, ...details);
  };
}
