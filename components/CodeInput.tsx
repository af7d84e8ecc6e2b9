import { clsx } from 'clsx';
import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useScheme } from '../theme';
import { Text } from './Text';
import { Field } from './TextField';

interface CodeInputProps extends TextInputProps {
  label: string;
  length: number;
  /** Returns the code's characters in typed or pasted `text`. */
  extractCode(text: string): string;
}

/**
 * Shows the form's `code` field as one cell per character. One invisible input covers the cells, so that
 * autofill, pasting and screen readers work as in any text field.
 */
export function CodeInput({ label, length, extractCode, ...inputProps }: CodeInputProps) {
  const [{ value }, field, { setValue }] = useField<string>('code');
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const error = field.touched ? field.error : undefined;
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => (
            <CodeCell
              key={index}
              character={value.charAt(index)}
              isActive={index === activeIndex}
              isInvalid={Boolean(error)}
            />
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => setValue(extractCode(text).slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoCorrect={false}
          caretHidden
          keyboardAppearance={scheme}
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

interface CodeCellProps {
  character: string;
  isActive: boolean;
  isInvalid: boolean;
}

function CodeCell({ character, isActive, isInvalid }: CodeCellProps) {
  const validBorderClassName = isActive ? 'border-primary' : 'border-border';

  return (
    <View
      className={clsx(
        'min-h-[60px] flex-1 items-center justify-center rounded-input bg-surface',
        isActive ? 'border-2' : 'border',
        isInvalid ? 'border-danger' : validBorderClassName,
      )}
    >
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less. The font size keeps the text
  // narrow, so that a tap puts the cursor after the last character.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
  },
});
