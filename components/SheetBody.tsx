import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from './useBottomInset';

interface SheetBodyProps {
  /** Buttons that stay in reach below the scrolling `children`. They wrap when one row is too narrow. */
  actions?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ actions, children }: SheetBodyProps) {
  const bottomInset = useBottomInset();
  return (
    <>
      <ScrollView
        focusable={Boolean(actions)}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View className="gap-4 px-5 pt-1" style={{ paddingBottom: actions ? 16 : bottomInset + 8 }}>
          {children}
        </View>
      </ScrollView>
      {actions && (
        <View
          className="flex-row flex-wrap gap-2.5 border-t border-border px-5 pt-3"
          style={{ paddingBottom: bottomInset }}
        >
          {actions}
        </View>
      )}
    </>
  );
}
