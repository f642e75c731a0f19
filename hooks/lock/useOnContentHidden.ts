import { useEffect, useEffectEvent } from 'react';

import { selectIsContentHidden, useLockStore } from '@/store/lockStore';

/** Calls `dismiss` when the app locks or is covered. A native modal left open would draw above the lock. */
export function useOnContentHidden(dismiss: () => void): void {
  const handleHidden = useEffectEvent(dismiss);
  useEffect(() => useLockStore.subscribe((state) => selectIsContentHidden(state) && handleHidden()), []);
}
