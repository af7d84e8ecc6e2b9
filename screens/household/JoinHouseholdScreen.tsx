import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ticket from 'lucide-react-native/icons/ticket';
import { Button, CodeInput, RequestFormScreen } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { findInviteCode, INVITE_CODE_LENGTH, normalizeInviteCode } from '../../domain';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useJoinHouseholdMutation } from '../../hooks/useSetupMutations';
import { showToast } from '../../stores/toastStore';

/** `text` is a typed part of the code, or a whole pasted invitation. */
function extractInviteCode(text: string): string {
  return findInviteCode(text) ?? normalizeInviteCode(text);
}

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
    sendRequest: ({ code }) => joinHousehold.mutateAsync(code),
  });

  async function pasteCode() {
    const code = findInviteCode(await clipboard.getText());
    if (code) await form.setFieldValue('code', code);
    else showToast({ message: 'Copy the invite code first' });
  }

  return (
    <RequestFormScreen
      form={form}
      icon={Ticket}
      title="Enter your invite code"
      message="Anyone in the household can find it under More, then Household."
      submitLabel="Join household"
    >
      <CodeInput
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        extractCode={extractInviteCode}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submitOnce}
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
