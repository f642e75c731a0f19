import { secondsInMinute } from 'date-fns/constants';

/** Returns a label such as "0:45" or "12:05". */
export function formatOffset(offsetSeconds: number): string {
  const minutes = Math.floor(offsetSeconds / secondsInMinute);
  const seconds = Math.floor(offsetSeconds % secondsInMinute);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
