import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useColors, useScheme, type ColorToken } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}

function FieldError({ message }: { message: string }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="alert" className="flex-row gap-1.5">
      <View style={{ paddingTop: 2 * fontScale }}>
        <Icon icon={CircleAlert} color="danger" size={14 * fontScale} />
      </View>
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Places a label above a control, and its error or hint below. */
export function Field({ label, error, hint, className, children }: FieldProps) {
  useAnnouncement(error);

  return (
    <View className={clsx('gap-1.5', className)}>
      {label ? <Text variant="captionStrong">{label}</Text> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** Rendered inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  iconColor = 'foreground-muted',
  trailing,
  className,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isTextArea = inputProps.multiline && inputProps.numberOfLines !== 1;
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-input border bg-surface',
          isInvalid ? 'border-danger' : validBorderClassName,
        )}
      >
        {icon && (
          <View className="pl-3.5">
            <Icon icon={icon} color={iconColor} size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors['foreground-muted']}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          textAlignVertical={isTextArea ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3 pr-3.5 font-sans text-input text-foreground',
            icon ? 'pl-2.5' : 'pl-3.5',
            isTextArea ? 'min-h-32' : 'max-h-32 min-h-[46px]',
          )}
        />
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
