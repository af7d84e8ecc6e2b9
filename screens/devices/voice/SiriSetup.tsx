import KeyRound from 'lucide-react-native/icons/key-round';
import { Banner, Button, NumberedStep, Text } from '../../../components';
import { useServices } from '../../../contexts/ServicesContext';
import type { useSiriTokenMutation } from '../../../hooks/useVoiceLinks';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { CopyField } from './CopyField';

export type SiriTokenMutation = ReturnType<typeof useSiriTokenMutation>;

interface SiriKeyPromptProps {
  tokenMutation: SiriTokenMutation;
  hasKey: boolean;
}

export function SiriKeyPrompt({ tokenMutation: { mutate, isPending, error }, hasKey }: SiriKeyPromptProps) {
  return (
    <>
      <Text color="foreground-muted">
        {hasKey
          ? 'Lost your shortcut? A new key starts the guide again, and your current key stops working.'
          : "Siri reaches your list through a shortcut that you make once in Apple's Shortcuts app. We'll guide you, and give you a key that can only add and remove list items."}
      </Text>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        variant={hasKey ? 'secondary' : 'primary'}
        icon={KeyRound}
        label={hasKey ? 'Replace my key' : 'Create my key'}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

export function SiriGuide({ token, hasBeenUsed }: { token: string; hasBeenUsed: boolean }) {
  const { apiUrl } = useServices();

  return (
    <>
      <NumberedStep number={1} text="In the Shortcuts app, tap + and name the shortcut.">
        <CopyField label="Shortcut name" value="Add to Sorrel" />
      </NumberedStep>
      <NumberedStep number={2} text="Add the action Ask for Input, with the prompt “What do you need?”" />
      <NumberedStep
        number={3}
        text="Add Get Contents of URL. Paste this URL, expand the action and set Method to POST."
      >
        <CopyField label="URL" value={`${apiUrl}/voice/siri`} />
      </NumberedStep>
      <NumberedStep number={4} text="Under Headers, add this header.">
        <CopyField label="Header key" value="Authorization" />
        <CopyField label="Header value" value={`Bearer ${token}`} />
        <Text variant="caption">
          This is your private key. It's gone from here once you leave Voice & devices.
        </Text>
      </NumberedStep>
      <NumberedStep
        number={5}
        text="Under Request Body, add two text fields: “intent” with the text “add”, and “item” with the answer from Ask for Input."
      />
      <NumberedStep number={6} text="Add Get Dictionary Value for the key “text”, then Show Result." />
      <NumberedStep number={7} text="Try it: say “Siri, add to Sorrel”.">
        {hasBeenUsed ? (
          <Banner tone="success" message="It works. Your shortcut reached Sorrel." />
        ) : (
          <Banner message="Waiting for your shortcut…" />
        )}
      </NumberedStep>
      <NumberedStep
        number={8}
        text="To remove items too, duplicate the shortcut, rename it, and change “add” to “remove”."
      >
        <CopyField label="Second name" value="Remove from Sorrel" />
      </NumberedStep>
    </>
  );
}
