import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset, useIsLargeText } from '../../components';

/** The body of a full-height sheet: scrolling `children` above a row of `actions` that stays in reach. */
export function SheetList({ actions, children }: { actions: ReactNode; children: ReactNode }) {
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  return (
    <>
      <ScrollView focusable>
        <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
      </ScrollView>
      <View
        className={clsx('gap-2.5 border-t border-border px-5 pt-3', !isLargeText && 'flex-row flex-wrap')}
        style={{ paddingBottom: bottomInset }}
      >
        {actions}
      </View>
    </>
  );
}
