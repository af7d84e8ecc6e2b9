import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * While `hasChanges`, intercepts the back button, Android's back and the iOS swipe.
 * Render `<Dialog {...dialogProps} />`, and navigate through `leaveWithoutAsking` after saving.
 */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function leaveWithoutAsking(navigate: () => void) {
    isLeavingRef.current = true;
    navigate();
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const dialogProps = {
    isOpen: blockedAction !== null,
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    onConfirm: discardChanges,
    onClose: () => setBlockedAction(null),
  };
  return { dialogProps, leaveWithoutAsking };
}
