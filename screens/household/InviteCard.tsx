import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge, Banner, Button, Card, RequestDialog, Text } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { INVITE_LIFETIME_HOURS, LIMITS, MINUTE_MS } from '../../domain';
import { useRegenerateInviteMutation } from '../../hooks/useHouseholdMutations';
import { useCountdown } from '../../hooks/useCountdown';
import { useShareText } from '../../hooks/useShareText';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Household } from '../../services/api/types';
import { showToast } from '../../stores/toastStore';
import { formatInvitation, formatInviteTimeLeft } from './inviteText';

interface InviteCardProps {
  household: Household;
  isOwner: boolean;
  isOnline: boolean;
}

export function InviteCard(props: InviteCardProps) {
  const { members, inviteExpiresAt } = props.household;
  const remainingMs = useCountdown(Date.parse(inviteExpiresAt), MINUTE_MS);

  if (members.length >= LIMITS.householdMembers) {
    return (
      <Banner
        tone="info"
        title="Your household is full"
        message="A member has to leave before another can join."
      />
    );
  }
  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="card">
          Invite code
        </Text>
        {remainingMs > 0 ? (
          <Badge icon={Clock} tone="success" label={formatInviteTimeLeft(remainingMs)} />
        ) : (
          <Badge icon={Clock} tone="danger" label="Code expired" />
        )}
      </View>
      {remainingMs > 0 ? <ActiveInvite {...props} /> : <ExpiredInvite {...props} />}
    </Card>
  );
}

function ActiveInvite({ household, isOwner, isOnline }: InviteCardProps) {
  const { clipboard } = useAdapters();
  const shareText = useShareText();
  const regenerateInvite = useRegenerateInviteMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const characters = [...household.inviteCode];

  function copyCode() {
    clipboard.setText(household.inviteCode);
    showToast({ message: 'Invite code copied' });
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Invite code ${characters.join(' ')}`}
        className="flex-row gap-1.5"
      >
        {characters.map((character, index) => (
          <View key={index} className="flex-1 items-center rounded-input bg-primary-subtle py-3">
            <Text variant="title" color="primary" maxFontSizeMultiplier={1.1}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          size="medium"
          icon={Copy}
          label="Copy"
          onPress={copyCode}
          className="grow"
        />
        <Button
          size="medium"
          icon={Share}
          label="Share"
          onPress={() => shareText(formatInvitation(household))}
          className="grow"
        />
      </View>
      {isOwner && (
        <Button
          variant="ghost"
          size="small"
          icon={RefreshCw}
          label="Get a new code"
          isDisabled={!isOnline}
          onPress={() => setIsDialogOpen(true)}
          className="-my-2"
        />
      )}
      <RequestDialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        title="Replace the invite code?"
        message={`${household.inviteCode} stops working. The new code lasts ${INVITE_LIFETIME_HOURS} hours.`}
        confirmLabel="Replace code"
        mutation={regenerateInvite}
        onConfirm={() => regenerateInvite.mutate(undefined, { onSuccess: closeDialog })}
      />
    </>
  );
}

function ExpiredInvite({ household, isOwner, isOnline }: InviteCardProps) {
  const { mutate, isPending, error } = useRegenerateInviteMutation();
  const owner = household.members.find(({ id }) => id === household.ownerId);

  if (!isOwner) {
    return <Text color="foreground-muted">To invite someone, ask {owner?.displayName} for a new code.</Text>;
  }
  return (
    <>
      <Text color="foreground-muted">
        A code lasts {INVITE_LIFETIME_HOURS} hours. Get a new one to invite someone.
      </Text>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        size="medium"
        icon={RefreshCw}
        label="Get a new code"
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}
