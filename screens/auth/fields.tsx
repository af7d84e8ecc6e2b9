import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { CodeInput, FormTextField, type TextFieldProps } from '../../components';
import { LIMITS, VERIFICATION_CODE_LENGTH } from '../../domain';

type FieldProps = Partial<Omit<TextFieldProps, 'value' | 'error'>>;

export function EmailField(props: FieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon={Mail}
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
      icon={LockKeyhole}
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
  return (
    <CodeInput
      label="Code"
      length={VERIFICATION_CODE_LENGTH}
      extractCode={(text) => text.replace(/\D/g, '')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
