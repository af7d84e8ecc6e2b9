import UserRound from 'lucide-react-native/icons/user-round';
import { cleanName, LIMITS } from '../domain';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

export function validateDisplayName(text: string): string | undefined {
  return cleanName(text) ? undefined : 'Enter your name';
}

export function DisplayNameField(props: Partial<Omit<TextFieldProps, 'value' | 'error'>>) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      icon={UserRound}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={LIMITS.displayNameLength}
      {...props}
    />
  );
}
