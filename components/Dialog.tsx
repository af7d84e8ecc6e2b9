import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { SpringIn } from './SpringIn';
import { Text } from './Text';
import { TextField } from './TextField';

/** Below this window width divided by the font scale, the margins shrink so that a long name stays whole. */
const MIN_REGULAR_WIDTH = 350;
const MAX_TITLE_FONT_SCALE = 1.3;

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
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const [typedText, setTypedText] = useState('');
  const isConfirmed = normalizeText(typedText) === normalizeText(confirmationText ?? '');

  return (
    <Overlay label={title} onRequestClose={onClose} backdrop={<Backdrop isVisible onPress={onClose} />}>
      <View
        style={[
          styles.container,
          { paddingTop: top, paddingBottom: bottom, paddingHorizontal: isCompact ? 12 : 24 },
        ]}
      >
        <SpringIn initialScale={0.92} style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="rounded-[28px] border border-border bg-background"
            contentContainerClassName={clsx('gap-4', isCompact ? 'p-5' : 'p-6')}
          >
            <View className="gap-2">
              <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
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
