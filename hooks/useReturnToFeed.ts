import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/constants/routes';

/** Returns a function that closes every stack screen and selects the Feed tab. */
export function useReturnToFeed(): () => void {
  const navigation = useNavigation<RootNavigation>();
  return () => navigation.popTo('Tabs', { screen: 'Feed' });
}
