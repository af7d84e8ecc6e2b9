import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Centres an empty or error state, and scrolls it on a small screen or with large text. */
export function StateScrollView({ bottomInset, children }: { bottomInset: number; children: ReactNode }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      {children}
    </ScrollView>
  );
}
