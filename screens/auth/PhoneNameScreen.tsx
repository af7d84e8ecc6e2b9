import ChefHat from 'lucide-react-native/icons/chef-hat';
import { DisplayNameField, RequestFormScreen, validateDisplayName } from '../../components';
import { useVerifyPhoneMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';

/** The last step for a verified number that has no account. */
export function PhoneNameScreen({ route }: RootScreenProps<'PhoneName'>) {
  const verifyPhone = useVerifyPhoneMutation();
  const form = useRequestForm({
    initialValues: { displayName: '' },
    validators: { displayName: validateDisplayName },
    sendRequest: ({ displayName }) => verifyPhone.mutateAsync({ ...route.params, displayName }),
  });

  return (
    <RequestFormScreen
      form={form}
      icon={ChefHat}
      title="What's your name?"
      message="Your household sees it beside what you add."
      submitLabel="Create account"
    >
      <DisplayNameField autoFocus enterKeyHint="go" onSubmitEditing={form.submitOnce} />
    </RequestFormScreen>
  );
}
