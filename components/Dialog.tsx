import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PINNED_FONT_SCALE } from '../theme';
import { Backdrop } from './Backdrop';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SpringIn } from './SpringIn';
import { Text } from './Text';
import { TextField } from './TextField';
import { useIsLargeText } from './useIsLargeText';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  /** The dialog stays open until the caller clears `isOpen`, so it can show `isLoading` and `error`. */
  onConfirm: () => void;
  /** null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** The text that the user must type to enable the confirm button, ignoring case and outer spaces. */
  confirmationText?: string;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
}

const normalizeText = (text: string) => text.trim().toLowerCase().replace(/[‘’]/g, "'");

function OpenDialog({
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive,
  confirmationText,
  isLoading,
  error,
  children,
}: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = normalizeText(typedText) === normalizeText(confirmationText ?? '');

  return (
    <Overlay label={title} onRequestClose={onClose} backdrop={<Backdrop isVisible onPress={onClose} />}>
      <View
        style={[
          styles.container,
          { paddingTop: top, paddingBottom: bottom, paddingHorizontal: isLargeText ? 12 : 24 },
        ]}
      >
        <SpringIn initialScale={0.92} style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="rounded-[28px] border border-border bg-background"
            contentContainerClassName={clsx('gap-4', isLargeText ? 'p-5' : 'p-6')}
          >
            <View className="gap-2">
              <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {title}
              </Text>
              {message ? <Text color="foreground-muted">{message}</Text> : null}
            </View>
            {children}
            {confirmationText ? (
              <TextField
                label={`Type “${confirmationText}” to confirm`}
                value={typedText}
                onChangeText={setTypedText}
                autoCapitalize="none"
                autoCorrect={false}
              />
            ) : null}
            {error ? <Banner tone="danger" message={error} /> : null}
            <View className="gap-2.5 pt-1">
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isDisabled={!isConfirmed}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              {cancelLabel ? <Button variant="secondary" label={cancelLabel} onPress={onClose} /> : null}
            </View>
          </ScrollView>
        </SpringIn>
      </View>
    </Overlay>
  );
}

export function Dialog(props: DialogProps) {
  return props.isOpen ? <OpenDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: { width: '100%', maxWidth: 400, flexShrink: 1, marginVertical: 12 },
});
