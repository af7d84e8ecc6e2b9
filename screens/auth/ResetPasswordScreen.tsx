import MailOpen from 'lucide-react-native/icons/mail-open';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { RequestFormScreen } from '../../components';
import { LIMITS } from '../../domain';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';
import { CodeField, PasswordField } from './fields';
import { ResendButton } from './ResendButton';
import { useCodeCompletion } from './useCodeCompletion';
import { validateCode, validateNewPassword } from './validators';

const PASSWORD_HINT = `At least ${LIMITS.passwordMinLength} characters. It signs out your other devices.`;

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { email, resendAfterSeconds } = route.params;
  // The zero-width space lets a long address wrap before its domain.
  const wrappableEmail = email.replace('@', '\u200b@');
  const requestCode = useRequestResetCodeMutation();
  const passwordReset = useResetPasswordMutation();
  const passwordRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { code: '', password: '' },
    validators: { code: validateCode, password: validateNewPassword },
    fieldsByErrorCode: { invalid_code: 'code' },
    sendRequest: ({ code, password }) => passwordReset.mutateAsync({ email, code, password }),
  });
  useCodeCompletion(form.values.code, () => passwordRef.current?.focus());

  return (
    <RequestFormScreen
      form={form}
      icon={MailOpen}
      title="Check your email"
      message={`If ${wrappableEmail} has an account, a code is on its way.`}
      submitLabel="Save and sign in"
    >
      <CodeField />
      <PasswordField
        ref={passwordRef}
        label="New password"
        hint={PASSWORD_HINT}
        isNew
        onSubmitEditing={form.submitOnce}
      />
      <ResendButton
        initialDelaySeconds={resendAfterSeconds}
        requestCode={() => requestCode.mutateAsync(email)}
      />
    </RequestFormScreen>
  );
}
