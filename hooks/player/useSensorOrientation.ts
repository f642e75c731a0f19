import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Lets the screen rotate with the phone while `isEnabled`, and returns it to portrait afterwards. */
export function useSensorOrientation(isEnabled: boolean): void {
  const { orientation } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    void orientation.setOrientation('sensor');
    return () => void orientation.setOrientation('portrait');
  }, [orientation, isEnabled]);
}
