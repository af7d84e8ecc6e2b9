import { act, renderHook } from '@testing-library/react-native';
import { useScrollBuffer } from './useScrollBuffer';

async function getDrawDistanceAfter(scrollOffsets) {
  const { result } = await renderHook(useScrollBuffer);
  for (const y of scrollOffsets) {
    await act(() => result.current.bufferProps.onScroll({ nativeEvent: { contentOffset: { y } } }));
  }
  return result.current.bufferProps.drawDistance;
}

test('a list starts without a buffer', async () => {
  expect(await getDrawDistanceAfter([])).toBe(0);
});

test('a scrolled list has a buffer', async () => {
  expect(await getDrawDistanceAfter([1])).toBeGreaterThan(0);
});

test('a list that returns to the top drops its buffer', async () => {
  expect(await getDrawDistanceAfter([300, 0])).toBe(0);
});
