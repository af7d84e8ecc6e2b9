import Heater from 'lucide-react-native/icons/heater';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Card, Dialog, FormTextField, NumberedStep, RequestFormScreen, Text } from '../../components';
import { LIMITS } from '../../domain';
import { useLinkAppliancesMutation } from '../../hooks/useAppliances';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../stores/toastStore';

const TOKEN_STEPS = [
  'In Home Assistant, open your profile and choose Security.',
  'Under Long-lived access tokens, choose Create token and name it Sorrel.',
  'Copy the token and paste it above.',
];

function createValidator(emptyMessage: string) {
  return (text: string) => {
    if (text.trim() === '') return emptyMessage;
    return text.length > LIMITS.ovenLinkFieldLength ? "That's too long. Copy it again" : undefined;
  };
}

export function LinkOvensScreen({ navigation, route }: RootScreenProps<'LinkOvens'>) {
  const linkMutation = useLinkAppliancesMutation();
  const tokenInputRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { address: route.params?.address ?? '', token: '' },
    validators: {
      address: createValidator('Enter the address you open Home Assistant at'),
      token: createValidator('Paste your access token'),
    },
    fieldsByErrorCode: {
      address_not_allowed: 'address',
      hub_unreachable: 'address',
      token_rejected: 'token',
    },
    async sendRequest(values) {
      await linkMutation.mutateAsync(values);
      showToast({ message: 'Home Assistant linked' });
      leaveWithoutAsking(() => navigation.goBack());
    },
  });
  const { dialogProps, leaveWithoutAsking } = useDiscardConfirmation(form.dirty);

  return (
    <RequestFormScreen
      form={form}
      icon={Heater}
      title={route.params ? 'Re-link your ovens' : 'Link your ovens'}
      message="Sorrel starts them through your own Home Assistant."
      submitLabel="Link Home Assistant"
    >
      <FormTextField
        name="address"
        label="Home Assistant address"
        placeholder="https://home.example"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => tokenInputRef.current?.focus()}
      />
      <FormTextField
        ref={tokenInputRef}
        name="token"
        label="Access token"
        hint="Stored encrypted, and never shown again."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitOnce}
      />
      <Card className="gap-3 p-4">
        <Text role="heading" variant="card">
          Where to find a token
        </Text>
        {TOKEN_STEPS.map((text, index) => (
          <NumberedStep key={text} number={index + 1} text={text} />
        ))}
        <Text variant="caption">
          A token has all the rights of its user, so create it as a user who isn't an administrator.
        </Text>
      </Card>
      <Dialog {...dialogProps} />
    </RequestFormScreen>
  );
}
