import { useState } from 'react';

export interface PlayerSettings {
  rate: number;
  isMuted: boolean;
  setRate: (rate: number) => void;
  setIsMuted: (isMuted: boolean) => void;
}

/** The settings that carry over from one alert to the next, until the player closes. */
export function usePlayerSettings(): PlayerSettings {
  const [rate, setRate] = useState(1);
  const [isMuted, setIsMuted] = useState(true);
  return { rate, isMuted, setRate, setIsMuted };
}
