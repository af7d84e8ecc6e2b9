import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;

const MIN_BOTTOM_INSET = 12;
const TAB_BAR_GAP = 12;

/** Returns the distance from the bottom of the window to the lowest control. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset can be filled with navigation buttons; the top of iOS's home indicator inset is empty.
  const offset = Platform.OS === 'android' ? 8 : -8;
  return Math.max(bottom + offset, MIN_BOTTOM_INSET);
}

/** Returns the bottom padding that keeps a tab screen's content above the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + TAB_BAR_GAP;
}
