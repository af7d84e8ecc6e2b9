import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../components';

/** The body of a full-height sheet: scrolling `children` above a row of `actions` that stays in reach. */
export function SheetList({ actions, children }: { actions: ReactNode; children: ReactNode }) {
  const bottomInset = useBottomInset();
  return (
    <>
      <BottomSheetScrollView focusable>
        <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
      </BottomSheetScrollView>
      <View
        className="flex-row flex-wrap gap-2 border-t border-border px-5 pt-3"
        style={{ paddingBottom: bottomInset }}
      >
        {actions}
      </View>
    </>
  );
}
