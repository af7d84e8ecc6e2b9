import KeyRound from 'lucide-react-native/icons/key-round';
import { RequestFormScreen } from '../../components';
import { useRequestResetCodeMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';
import { EmailField } from './fields';
import { validateEmail } from './validators';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const requestCode = useRequestResetCodeMutation();
  const form = useRequestForm({
    initialValues: { email: route.params.email },
    validators: { email: validateEmail },
    fieldsByErrorCode: { invalid_email: 'email' },
    async sendRequest({ email }) {
      const { resendAfterSeconds } = await requestCode.mutateAsync(email);
      navigation.navigate('ResetPassword', { email: email.trim(), resendAfterSeconds });
    },
  });

  return (
    <RequestFormScreen
      form={form}
      icon={KeyRound}
      title="Reset your password"
      message="We'll email you a code to choose a new one."
      submitLabel="Send code"
    >
      <EmailField autoFocus enterKeyHint="send" onSubmitEditing={form.submitOnce} />
    </RequestFormScreen>
  );
}
