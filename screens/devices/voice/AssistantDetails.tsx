import dayjs from 'dayjs';
import { useState } from 'react';
import { Banner, Button } from '../../../components';
import type { VoiceLink } from '../../../hooks/useVoiceLinks';
import { ASSISTANTS } from './assistants';
import { LinkCodeSetup } from './LinkCodeSetup';
import { PhraseList } from './PhraseList';
import { SiriGuide, SiriKeyPrompt, type SiriTokenMutation } from './SiriSetup';

interface AssistantDetailsProps {
  link: VoiceLink;
  siriTokenMutation: SiriTokenMutation;
  onUnlink: () => void;
}

/** The content of an assistant's sheet: its set-up if it is not linked, or else how to use it. */
export function AssistantDetails({ link, siriTokenMutation, onUnlink }: AssistantDetailsProps) {
  const { platform, linkedAt, lastUsedAt } = link;
  const { name, phrases } = ASSISTANTS[platform];
  // The server is not told when the user unlinks in the assistant's own app, so a link can be replaced.
  const [replacedLinkedAt, setReplacedLinkedAt] = useState<string | null>(null);
  const unlinkButton = <Button variant="dangerGhost" label={`Unlink ${name}`} onPress={onUnlink} />;

  if (platform === 'siri' && siriTokenMutation.data) {
    return (
      <>
        <SiriGuide token={siriTokenMutation.data} hasBeenUsed={lastUsedAt !== null} />
        {unlinkButton}
      </>
    );
  }
  if (linkedAt === null || linkedAt === replacedLinkedAt) {
    return platform === 'siri' ? (
      <SiriKeyPrompt tokenMutation={siriTokenMutation} hasKey={false} />
    ) : (
      <LinkCodeSetup platform={platform} />
    );
  }
  return (
    <>
      <Banner
        tone="success"
        title={`${name} is linked`}
        message={
          lastUsedAt
            ? `Last used on ${dayjs(lastUsedAt).format('MMMM D, YYYY')}.`
            : 'Not used yet. Give it a try.'
        }
      />
      <PhraseList title="What you can say" phrases={phrases} />
      {platform === 'siri' && <SiriKeyPrompt tokenMutation={siriTokenMutation} hasKey />}
      {platform !== 'siri' && link.isConfigured && (
        <Button variant="secondary" label="Link again" onPress={() => setReplacedLinkedAt(linkedAt)} />
      )}
      {unlinkButton}
    </>
  );
}
