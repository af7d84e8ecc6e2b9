import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { hideToast, useToastStore, type Toast } from '../stores/toastStore';
import { SHADOWS, ThemeScope, useScheme } from '../theme';
import { SpringIn } from './SpringIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBottomInset, useTabBarInset } from './useBottomInset';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const FOOTER_GAP = 10;

function ToastCard({ message, action }: Toast) {
  const invertedScheme = useScheme() === 'dark' ? 'light' : 'dark';
  useAnnouncement(action ? `${message}. ${action.label} available.` : message);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [action]);

  return (
    <SpringIn initialOffsetY={24} initialScale={0.96}>
      <ThemeScope scheme={invertedScheme} className="w-full max-w-md self-center">
        <View
          role="status"
          className="min-h-13 flex-row items-center rounded-card bg-surface"
          style={SHADOWS.floating}
        >
          <Text variant="bodyMedium" className="flex-1 px-4 py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-11 justify-center self-stretch px-4 active:opacity-70"
            >
              <Text variant="button" color="primary">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </ThemeScope>
    </SpringIn>
  );
}

/** Shows the current toast above the tab bar, the focused screen's footer and the keyboard. */
export function ToastHost() {
  const { toast, footerHeight } = useToastStore();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  if (!toast) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.host, { bottom: Math.max(tabBarInset, footerHeight + FOOTER_GAP) }]}
    >
      <ToastCard key={toast.id} {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', left: 16, right: 16 } });
