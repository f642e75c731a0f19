/** expo-video's web player drops the promise of `play()`, which the browser rejects when a pause interrupts it. */
export function ignoreInterruptedPlayback(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (event.reason?.name !== 'AbortError' || !event.reason.message.includes('play()')) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
