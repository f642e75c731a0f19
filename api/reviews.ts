import { getDateBounds, type DateRange } from '@/utils/dateRange';

import { loadStores } from './account';
import { httpClient } from './httpClient';
import type { Review, ReviewInput, ReviewPage, ReviewScope } from './types';

export interface ReviewFilters {
  scope: ReviewScope;
  dates: DateRange;
}

export const reviewKeys = {
  all: ['reviews'] as const,
  log: (filters: ReviewFilters) => ['reviews', filters] as const,
};

export async function fetchReviewPage({ scope, dates }: ReviewFilters, cursor: string | null): Promise<ReviewPage> {
  const params = { scope, ...getDateBounds(dates, await loadStores()), cursor };
  const response = await httpClient.get<ReviewPage>('/reviews', { params });
  return response.data;
}

export async function createReview(input: ReviewInput): Promise<Review> {
  const response = await httpClient.post<Review>('/reviews', input);
  return response.data;
}
