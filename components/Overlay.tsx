import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import { ThemeScope, useScheme } from '../theme';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called on Android's back button and on VoiceOver's escape gesture. */
  onRequestClose: () => void;
  backdrop: ReactNode;
  children: ReactNode;
}

/**
 * A modal layer over the whole window. `children` keep their React contexts and stay above the keyboard.
 * That includes the responder chain: if it holds a text field, an enclosing ScrollView needs
 * `keyboardShouldPersistTaps="handled"`, or it takes the first tap to dismiss the keyboard.
 */
export function Overlay({ label, onRequestClose, backdrop, children }: OverlayProps) {
  const scheme = useScheme();
  const isFocused = useIsFocused();
  // A blurred screen freezes after one more render. An overlay left in it would block the window's touches.
  if (!isFocused) return null;

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
      <ThemeScope scheme={scheme}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {backdrop}
          <View style={styles.passThrough}>{children}</View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </GestureHandlerRootView>
  );

  // UIKit presents one Modal at a time, so a dialog that opens while a sheet is closing would never appear.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, passThrough: { flex: 1, pointerEvents: 'box-none' } });
