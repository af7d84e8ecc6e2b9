import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  Button,
  DisplayNameField,
  RequestFormScreen,
  SegmentedControl,
  validateDisplayName,
} from '../../components';
import { useAuthMethods } from '../../hooks/useAuthMethods';
import { useSignInMutation, useSignUpMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { EmailField, PasswordField } from './fields';
import { validateEmail, validateNewPassword, validatePassword } from './validators';

const ACCOUNT_OPTIONS = [
  { value: true, label: "I'm new" },
  { value: false, label: 'I have an account' },
];

const SIGN_UP_TEXTS = {
  title: 'Create your account',
  message: 'Your kitchen is a minute away.',
  submitLabel: 'Create account',
};
const SIGN_IN_TEXTS = {
  title: 'Welcome back',
  message: 'Sign in to open your kitchen.',
  submitLabel: 'Sign in',
};

/** Sign-up and sign-in share one form, so switching between them keeps what was typed. */
export function EmailSignInScreen({ navigation }: RootScreenProps<'EmailSignIn'>) {
  const isExpired = useSession((session) => session.isExpired);
  const [isSignUp, setIsSignUp] = useState(!isExpired);
  const methods = useAuthMethods();
  const signUp = useSignUpMutation();
  const signIn = useSignInMutation();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  const form = useRequestForm({
    initialValues: { displayName: '', email: '', password: '' },
    validators: isSignUp
      ? { displayName: validateDisplayName, email: validateEmail, password: validateNewPassword }
      : { email: validateEmail, password: validatePassword },
    fieldsByErrorCode: { invalid_email: 'email', email_taken: 'email', invalid_credentials: 'password' },
    sendRequest: ({ displayName, email, password }) =>
      isSignUp
        ? signUp.mutateAsync({ displayName, email, password })
        : signIn.mutateAsync({ email, password }),
  });

  function changeMode(nextIsSignUp: boolean) {
    setIsSignUp(nextIsSignUp);
    form.resetForm({ values: form.values });
  }

  return (
    <RequestFormScreen form={form} icon={CookingPot} {...(isSignUp ? SIGN_UP_TEXTS : SIGN_IN_TEXTS)}>
      <SegmentedControl label="Account" options={ACCOUNT_OPTIONS} value={isSignUp} onChange={changeMode} />
      {isSignUp && (
        <DisplayNameField
          placeholder="First name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
      )}
      <EmailField
        ref={emailRef}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField ref={passwordRef} isNew={isSignUp} onSubmitEditing={form.submitOnce} />
      {!isSignUp && methods.passwordReset && (
        <Button
          variant="ghost"
          size="medium"
          label="Forgot your password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
      )}
    </RequestFormScreen>
  );
}
