import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { RequestFormScreen } from '../../components';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../domain';
import { useRequestPhoneCodeMutation, useVerifyPhoneMutation } from '../../hooks/useAuthMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/api/errors';
import { CodeField } from './fields';
import { ResendButton } from './ResendButton';
import { useCodeCompletion } from './useCodeCompletion';
import { validateCode } from './validators';

export function PhoneCodeScreen({ navigation, route }: RootScreenProps<'PhoneCode'>) {
  const { phone, formattedPhone = phone, resendAfterSeconds } = route.params;
  const nonBreakingPhone = formattedPhone.replace(/ /g, '\u00a0');
  const requestCode = useRequestPhoneCodeMutation();
  const verifyPhone = useVerifyPhoneMutation();
  const form = useRequestForm({
    initialValues: { code: '' },
    validators: { code: validateCode },
    fieldsByErrorCode: { invalid_code: 'code' },
    async sendRequest({ code }) {
      try {
        await verifyPhone.mutateAsync({ phone, code });
      } catch (error) {
        if (getErrorCode(error) !== 'display_name_required') throw error;
        navigation.navigate('PhoneName', { phone, code });
      }
    },
  });
  useCodeCompletion(form.values.code, form.submitOnce);

  return (
    <RequestFormScreen
      form={form}
      icon={MessageSquareText}
      title="Enter your code"
      message={`We texted it to ${nonBreakingPhone}. It works for ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Continue"
    >
      <CodeField />
      <ResendButton
        initialDelaySeconds={resendAfterSeconds}
        requestCode={() => requestCode.mutateAsync(phone)}
      />
    </RequestFormScreen>
  );
}
