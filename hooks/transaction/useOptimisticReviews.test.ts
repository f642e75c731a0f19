import { renderHook } from '@testing-library/react-native';

import { enqueueReviews } from '@/store/pendingReviewsStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildVoidedSale } from '@/testing/playerBuilders';

import { useOptimisticReviews } from './useOptimisticReviews';

it.each([
  ['user-1', 'reviewed'],
  ['user-2', 'new'],
])('with a pending review by user-1, shows %s the status %s', (userId, expected) => {
  useSessionStore.setState({ session: { token: 'token-1', userId: 'user-1' } });
  enqueueReviews(['alert-1']);
  useSessionStore.setState({ session: { token: 'token-2', userId } });

  const { result } = renderHook(() => useOptimisticReviews(buildVoidedSale()));

  expect(result.current.alerts[0].status).toBe(expected);
});
