declare global {
  // Playwright sets this before the page loads, so that one static preview works with any server.
  var TILLSIGHT_API_URL: string | undefined;
}

export const apiBaseUrl = globalThis.TILLSIGHT_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
