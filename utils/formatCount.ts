const MAX_DISPLAYED_COUNT = 999;

/** Appends "+" when `count` is above the display limit, or when `isCapped` makes it a lower bound. */
export function formatCount(count: number, isCapped = false): string {
  return isCapped || count > MAX_DISPLAYED_COUNT ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+` : String(count);
}
