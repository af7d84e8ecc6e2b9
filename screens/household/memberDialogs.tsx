import { RequestDialog } from '../../components';
import { useRemoveMemberMutation, useTransferOwnershipMutation } from '../../hooks/useHouseholdMutations';
import type { Member } from '../../services/api/types';
import { showToast } from '../../stores/toastStore';

interface MemberDialogProps {
  member: Member;
  onClose(): void;
}

export function TransferOwnershipDialog({ member: { id, displayName }, onClose }: MemberDialogProps) {
  const transferOwnership = useTransferOwnershipMutation();

  function finishTransfer() {
    onClose();
    showToast({ message: `${displayName} is now the owner` });
  }

  return (
    <RequestDialog
      isOpen
      onClose={onClose}
      title={`Make ${displayName} the owner?`}
      message="They'll manage the members and invite codes, and can delete the household. You stay as a member."
      confirmLabel="Transfer ownership"
      mutation={transferOwnership}
      onConfirm={() => transferOwnership.mutate(id, { onSuccess: finishTransfer })}
    />
  );
}

export function RemoveMemberDialog({ member: { id, displayName }, onClose }: MemberDialogProps) {
  const removeMember = useRemoveMemberMutation();

  function finishRemoval() {
    onClose();
    showToast({ message: `${displayName} was removed` });
  }

  return (
    <RequestDialog
      isOpen
      onClose={onClose}
      title={`Remove ${displayName}?`}
      message="They lose access right away, and the invite code changes. What they added stays."
      confirmLabel="Remove"
      isDestructive
      mutation={removeMember}
      onConfirm={() => removeMember.mutate(id, { onSuccess: finishRemoval })}
    />
  );
}
