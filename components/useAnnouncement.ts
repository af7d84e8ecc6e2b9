import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes, unless its screen is hidden. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as for a toast.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
