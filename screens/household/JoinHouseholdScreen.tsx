import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { Button, FormTextField, RequestFormScreen } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { findInviteCode, INVITE_CODE_LENGTH } from '../../domain';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useJoinHouseholdMutation } from '../../hooks/useSetupMutations';
import { showToast } from '../../stores/toastStore';
import { CODE_INPUT_STYLE } from '../auth/fields';

function validateInviteCode(text: string): string | undefined {
  return findInviteCode(text) ? undefined : `An invite code has ${INVITE_CODE_LENGTH} letters and numbers`;
}

export function JoinHouseholdScreen() {
  const { clipboard } = useAdapters();
  const joinHousehold = useJoinHouseholdMutation();
  const form = useRequestForm({
    initialValues: { code: '' },
    validators: { code: validateInviteCode },
    fieldsByErrorCode: { invite_not_found: 'code', invite_expired: 'code', household_full: 'code' },
    sendRequest: ({ code }) => joinHousehold.mutateAsync(findInviteCode(code) ?? code),
  });

  async function pasteCode() {
    const code = findInviteCode(await clipboard.getText());
    if (code) await form.setFieldValue('code', code);
    else showToast({ message: 'Copy the invite code first' });
  }

  return (
    <RequestFormScreen
      form={form}
      title="Enter your invite code"
      message="Anyone in the household can find it under More, then Household."
      submitLabel="Join household"
    >
      <FormTextField
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submitOnce}
        style={CODE_INPUT_STYLE}
      />
      <Button
        variant="secondary"
        size="medium"
        icon={ClipboardPaste}
        label="Paste"
        onPress={pasteCode}
        className="self-center"
      />
    </RequestFormScreen>
  );
}
