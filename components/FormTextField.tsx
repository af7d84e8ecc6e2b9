import { useField, useFormikContext } from 'formik';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/**
 * A TextField bound to the field `name` of the enclosing Formik form. Its error shows after a submission, or
 * once the user leaves the field with text in it.
 */
export function FormTextField({ name, onChangeText, onBlur, ...textFieldProps }: FormTextFieldProps) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const { submitCount } = useFormikContext();

  return (
    <TextField
      {...textFieldProps}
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
