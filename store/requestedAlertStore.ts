import { create } from 'zustand';

/** The alert that a notification or link asked for, held until the user has signed in and unlocked. */
export const useRequestedAlertStore = create<{ alertId: string | null }>(() => ({ alertId: null }));
