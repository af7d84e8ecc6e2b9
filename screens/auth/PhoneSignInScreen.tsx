import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { FormTextField, RequestFormScreen } from '../../components';
import { useRequestPhoneCodeMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';
import { validatePhone } from './validators';

export function PhoneSignInScreen({ navigation }: RootScreenProps<'PhoneSignIn'>) {
  const requestCode = useRequestPhoneCodeMutation();
  const form = useRequestForm({
    initialValues: { phone: '' },
    validators: { phone: validatePhone },
    fieldsByErrorCode: { invalid_phone: 'phone' },
    sendRequest: async ({ phone }) => navigation.navigate('PhoneCode', await requestCode.mutateAsync(phone)),
  });

  return (
    <RequestFormScreen
      form={form}
      icon={Smartphone}
      title="What's your number?"
      message="We'll text you a code to sign in or create your account."
      submitLabel="Send code"
    >
      <FormTextField
        name="phone"
        label="Phone number"
        icon={Phone}
        hint="From abroad? Start with + and the country code."
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={form.submitOnce}
      />
    </RequestFormScreen>
  );
}
