import { useField } from 'formik';
import { FormTextField, TextField, type TextFieldProps } from '../../components';
import { LIMITS, VERIFICATION_CODE_LENGTH } from '../../domain';

type FieldProps = Partial<Omit<TextFieldProps, 'value' | 'error'>>;

export function DisplayNameField(props: FieldProps) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={LIMITS.displayNameLength}
      {...props}
    />
  );
}

export function EmailField(props: FieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: FieldProps & { isNew: boolean }) {
  return (
    <FormTextField
      name="password"
      label="Password"
      hint={isNew ? `At least ${LIMITS.passwordMinLength} characters` : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}

/** Keeps only the digits, so that a code pasted with spaces or words around it fits. */
export function CodeField() {
  const [{ value }, { error, touched }, { setValue }] = useField<string>('code');
  return (
    <TextField
      label="Code"
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH))}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={CODE_INPUT_STYLE}
    />
  );
}

export const CODE_INPUT_STYLE = {
  fontSize: 26,
  lineHeight: 34,
  letterSpacing: 8,
  textAlign: 'center',
} as const;
