import { act, renderHook } from '@testing-library/react-native';
import { useIncrementalList } from './useIncrementalList';

const renderList = (initialProps: string[]) =>
  renderHook((items: string[]) => useIncrementalList(items, 2), { initialProps });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useIncrementalList', () => {
  it('starts with one batch', async () => {
    const { result } = await renderList([...'abcde']);

    expect(result.current).toEqual([...'ab']);
  });

  it('adds one batch an interval', async () => {
    const { result } = await renderList([...'abcde']);

    await act(() => jest.advanceTimersByTime(250));

    expect(result.current).toEqual([...'abcd']);
  });

  it('returns an addition at once after the list is complete', async () => {
    const { result, rerender } = await renderList([...'abcd']);
    await act(() => jest.advanceTimersByTime(250));

    await rerender([...'abcde']);

    expect(result.current).toEqual([...'abcde']);
  });
});
