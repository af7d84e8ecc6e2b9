import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** How far beyond the window a scrolled list renders, in points. This is FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

/**
 * Returns props for a FlashList that renders only the rows in view until it is scrolled. A list is searched and
 * mostly edited at its top, where the buffer would double the rows that each change renders.
 * There, FlashList renders one window's height of rows whatever the header's height, so a header can shrink.
 */
export function useScrollBuffer() {
  const [isAtTop, setIsAtTop] = useState(true);
  const bufferProps = {
    drawDistance: isAtTop ? 0 : DRAW_DISTANCE,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtTop(nativeEvent.contentOffset.y <= 0),
  };
  return { isAtTop, bufferProps };
}
