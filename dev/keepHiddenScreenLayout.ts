/**
 * On a phone, a screen beneath another keeps its layout. In a browser the stack navigator sets `display: none` on it,
 * so a FlashList measures its rows as 0 points high and loses its scroll position.
 */
export function keepHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
