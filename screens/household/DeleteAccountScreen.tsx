import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  RequestDialog,
  Row,
  RowGroup,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  useIsLargeText,
} from '../../components';
import { useDeleteAccountMutation } from '../../hooks/useAccountMutations';
import { useSession } from '../../hooks/useSession';
import { useSyncSuspension } from '../../hooks/useSyncSuspension';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { Household, Member } from '../../services/api/types';
import { describeHouseholdDeletion } from './exitRows';
import { HouseholdLoader } from './HouseholdLoader';
import { TransferOwnershipDialog } from './memberDialogs';

export function DeleteAccountScreen() {
  return (
    <StackScreen title="Delete account">
      <HouseholdLoader skeleton={<DeletionSkeleton />}>
        {(household) => <DeletionOptions household={household} />}
      </HouseholdLoader>
    </StackScreen>
  );
}

function DeletionSkeleton() {
  return (
    <SkeletonGroup label="Loading your household" className="items-center gap-3 pt-32">
      <Skeleton className="mb-2 h-28 w-28 rounded-full" />
      <Skeleton className="h-6 w-3/5 rounded-full" />
      <Skeleton className="h-3.5 w-4/5 rounded-full" />
      <Skeleton className="h-3.5 w-2/3 rounded-full" />
    </SkeletonGroup>
  );
}

function describeConsequence(household: Household, isOwner: boolean) {
  if (!isOwner) {
    return {
      title: "This can't be undone",
      message: `Your profile and voice links are deleted. What you added stays in “${household.name}”, without your name.`,
    };
  }
  return { title: 'This also deletes your household', message: describeHouseholdDeletion(household) };
}

function DeletionOptions({ household }: { household: Household }) {
  const isOwner = useSession((session) => session.user?.id === household.ownerId);
  const accountDeletion = useDeleteAccountMutation(useSyncSuspension());
  const unsentWarning = useUnsentWarning();
  const isLargeText = useIsLargeText();
  const [newOwner, setNewOwner] = useState<Member | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const successors = isOwner ? household.members.filter(({ id }) => id !== household.ownerId) : [];
  const confirmation = isOwner ? household.name : undefined;

  return (
    <>
      <EmptyState icon={UserX} tone="danger" className="-mx-5" {...describeConsequence(household, isOwner)} />
      {successors.length > 0 && (
        <RowGroup title="Keep it for the others">
          {successors.map((member) => (
            <Row
              key={member.id}
              leading={!isLargeText && <Avatar name={member.displayName} userId={member.id} />}
              title={`Make ${member.displayName} the owner`}
              onPress={() => setNewOwner(member)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant={successors.length > 0 ? 'dangerGhost' : 'danger'}
        label={isOwner ? 'Delete account and household' : 'Delete account'}
        onPress={() => setIsDialogOpen(true)}
      />
      {newOwner && <TransferOwnershipDialog member={newOwner} onClose={() => setNewOwner(null)} />}
      <RequestDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={isOwner ? 'Delete your account and household?' : 'Delete your account?'}
        message={isOwner ? describeHouseholdDeletion(household) : "This can't be undone."}
        confirmationText={confirmation}
        confirmLabel="Delete for good"
        isDestructive
        mutation={accountDeletion}
        onConfirm={() => accountDeletion.mutate({ confirmation })}
      >
        {!isOwner && unsentWarning && <Banner tone="warning" message={unsentWarning} />}
      </RequestDialog>
    </>
  );
}
