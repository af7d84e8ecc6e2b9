import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useScrollBuffer } from './useScrollBuffer';

/** Spare rows also render again with each change of the results. */
const MAX_SPARE_ROW_COUNT = 2;

interface ResultListProps<Row> extends FlashListProps<Row> {
  /** Identifies the query and filters. When it changes, the list returns to the top. */
  resultsKey: string;
}

/** A recycling list of search results. */
export function ResultList<Row>({ resultsKey, ...listProps }: ResultListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { isAtTop, bufferProps } = useScrollBuffer();
  useScrollToTop(listRef);

  const returnToTop = useEffectEvent(() => {
    if (!isAtTop) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => returnToTop(), [resultsKey]);

  return (
    <FlashList
      ref={listRef}
      {...bufferProps}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      maintainVisibleContentPosition={{ disabled: true }}
      // In react-native-web, `keyboardDismissMode` would also blur the search field on `scrollToOffset`.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
