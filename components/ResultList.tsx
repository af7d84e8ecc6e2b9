import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** How far beyond the window a list renders, in points. This is FlashList's default on a phone. */
export const LIST_DRAW_DISTANCE = 250;

/** Longer than the interval between keystrokes, so that typing renders no row outside the window. */
const SETTLE_DELAY_MS = 400;
/** Spare rows also render again with each change of the results. */
const MAX_SPARE_ROW_COUNT = 2;

interface ResultListProps<Row> extends FlashListProps<Row> {
  /** Identifies the query and filters. When it changes, the list returns to the top. */
  resultsKey: string;
}

/** A recycling list of search results. New results render the rows in view first, and the scroll buffer later. */
export function ResultList<Row>({ resultsKey, ...listProps }: ResultListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [results, setResults] = useState({ key: resultsKey, isSettled: true });
  if (results.key !== resultsKey) setResults({ key: resultsKey, isSettled: false });
  useScrollToTop(listRef);

  useEffect(() => {
    if (results.isSettled) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    const timeoutId = setTimeout(() => setResults({ ...results, isSettled: true }), SETTLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [results]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={results.isSettled ? LIST_DRAW_DISTANCE : 0}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      maintainVisibleContentPosition={{ disabled: true }}
      // In react-native-web, `keyboardDismissMode` would also blur the search field on `scrollToOffset`.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
