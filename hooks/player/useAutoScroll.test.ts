import { act, renderHook } from '@testing-library/react-native';

import { useAutoScroll } from './useAutoScroll';

/** Renders the hook on row 0 of a list that the user has started to drag. */
function renderDraggedList() {
  const { result, rerender } = renderHook(({ index, resumeKey }) => useAutoScroll(index, resumeKey), {
    initialProps: { index: 0, resumeKey: 0 },
  });
  act(() => result.current.onLoad());
  const scrollToIndex = jest.fn();
  result.current.ref.current = { scrollToIndex };
  result.current.onScrollBeginDrag();
  return { listProps: result.current, rerender, scrollToIndex };
}

afterEach(() => jest.restoreAllMocks());

it('does not scroll while the user is dragging', () => {
  const { rerender, scrollToIndex } = renderDraggedList();

  rerender({ index: 7, resumeKey: 0 });

  expect(scrollToIndex).not.toHaveBeenCalled();
});

it('follows the index again 4 s after the drag ends', () => {
  const { listProps, rerender, scrollToIndex } = renderDraggedList();
  listProps.onScrollEndDrag();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 4000);
  rerender({ index: 7, resumeKey: 0 });

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 7 }));
});

it('returns to the same row at once when resumeKey changes', () => {
  const { rerender, scrollToIndex } = renderDraggedList();

  rerender({ index: 0, resumeKey: 1 });

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 0 }));
});
