import { useState } from 'react';
import { View } from 'react-native';
import { RequestDialog, RowGroup, RowGroupPlaceholder, Sheet } from '../../../components';
import {
  useSiriTokenMutation,
  useUnlinkVoiceMutation,
  useVoiceLinksQuery,
  type VoicePlatform,
} from '../../../hooks/useVoiceLinks';
import { showToast } from '../../../stores/toastStore';
import { AssistantDetails } from './AssistantDetails';
import { AssistantRow } from './AssistantRow';
import { ASSISTANTS } from './assistants';
import { VoiceIntroduction } from './VoiceIntroduction';

export function VoiceSection() {
  const [openPlatform, setOpenPlatform] = useState<VoicePlatform | null>(null);
  const [platformToUnlink, setPlatformToUnlink] = useState<VoicePlatform | null>(null);
  const { data: links, isError, isFetching, refetch } = useVoiceLinksQuery(openPlatform !== null);
  // Held here, so that closing the sheet by accident does not lose the token.
  const siriTokenMutation = useSiriTokenMutation();
  const unlinkMutation = useUnlinkVoiceMutation();
  const openLink = links?.find(({ platform }) => platform === openPlatform);

  function openUnlinkDialog() {
    setPlatformToUnlink(openPlatform);
    setOpenPlatform(null);
  }

  function unlinkPlatform(platform: VoicePlatform) {
    unlinkMutation.mutate(platform, {
      onSuccess() {
        if (platform === 'siri') siriTokenMutation.reset();
        setPlatformToUnlink(null);
        showToast({ message: `${ASSISTANTS[platform].name} unlinked` });
      },
    });
  }

  return (
    <View className="gap-6">
      <VoiceIntroduction />
      <RowGroup title="Voice assistants" footnote="Everyone at home can link their own.">
        {links?.map((link) => (
          <AssistantRow key={link.platform} link={link} onPress={() => setOpenPlatform(link.platform)} />
        ))}
        {!links && (
          <RowGroupPlaceholder
            subject="voice assistants"
            rowCount={3}
            hasFailed={isError && !isFetching}
            onRetry={refetch}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={openLink !== undefined}
        onClose={() => setOpenPlatform(null)}
        title={openLink ? ASSISTANTS[openLink.platform].name : ''}
        subtitle={openLink && ASSISTANTS[openLink.platform].summary}
      >
        {openLink && (
          <AssistantDetails
            key={openLink.platform}
            link={openLink}
            siriTokenMutation={siriTokenMutation}
            onUnlink={openUnlinkDialog}
          />
        )}
      </Sheet>
      {platformToUnlink && (
        <RequestDialog
          isOpen
          isDestructive
          title={`Unlink ${ASSISTANTS[platformToUnlink].name}?`}
          message="It won't be able to reach your list anymore. You can link it again later."
          confirmLabel="Unlink"
          mutation={unlinkMutation}
          onConfirm={() => unlinkPlatform(platformToUnlink)}
          onClose={() => setPlatformToUnlink(null)}
        />
      )}
    </View>
  );
}
