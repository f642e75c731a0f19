import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';
import { createWrapper } from '@/testing/renderWithProviders';

import { useThumbnailUrl } from './useThumbnailUrl';

/** Renders a thumbnail whose first URL has failed and been renewed. */
async function renderRenewedThumbnail() {
  mockApi.onGet('/clips/clip-1/thumbnail').reply(() => [200, { url: `renewed-${mockApi.history.get.length}` }]);
  const { result } = renderHook(() => useThumbnailUrl('clip-1', 'expired'), { wrapper: createWrapper() });
  act(() => result.current.renewUrl());
  await waitFor(() => expect(result.current.url).toBe('renewed-1'));
  return result;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('renews the URL again after another 61 idle minutes', async () => {
  const result = await renderRenewedThumbnail();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60_000);
  act(() => focusManager.onFocus());

  await waitFor(() => expect(result.current.url).toBe('renewed-2'));
});

it('requests no further URL when the renewed one also fails', async () => {
  const result = await renderRenewedThumbnail();

  await act(async () => result.current.renewUrl());

  expect(mockApi.history.get).toHaveLength(1);
});
