import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { LockMethod } from '@/services/biometricService';
import { useLockStore } from '@/store/lockStore';

/** Returns undefined until the phone has answered. Asks again on foreground, since system settings can change it. */
export function useLockMethod(): LockMethod | undefined {
  const { biometrics } = useServices();
  const isActive = useLockStore((state) => state.appStatus === 'active');
  const [method, setMethod] = useState<LockMethod>();

  useEffect(() => {
    if (isActive) void biometrics.getLockMethod().then(setMethod);
  }, [biometrics, isActive]);

  return method;
}
