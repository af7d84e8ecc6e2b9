import { useField, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/**
 * A TextField bound to the field `name` of the enclosing Formik form. Its error shows after a submission, or
 * once the user leaves the field with text in it. A failed submission focuses the first invalid field,
 * which scrolls it into view.
 */
export function FormTextField({ name, ref, onChangeText, onBlur, ...textFieldProps }: FormTextFieldProps) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid();
  }, [isSubmitting, submitCount]);

  return (
    <TextField
      {...textFieldProps}
      ref={inputRef}
      value={value}
      error={touched || submitCount > 0 ? error : undefined}
      onChangeText={(text) => {
        void setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        if (value) void setTouched(true);
        onBlur?.(event);
      }}
    />
  );
}
