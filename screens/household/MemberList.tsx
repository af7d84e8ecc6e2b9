import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { ActionSheet, RowGroup } from '../../components';
import type { Member } from '../../services/api/types';
import { RemoveMemberDialog, TransferOwnershipDialog } from './memberDialogs';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  members: Member[];
  isOwner: boolean;
  isOnline: boolean;
}

export function MemberList({ members, isOwner, isOnline }: MemberListProps) {
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [newOwner, setNewOwner] = useState<Member | null>(null);
  const [removedMember, setRemovedMember] = useState<Member | null>(null);

  return (
    <>
      <RowGroup title="Members">
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isOnline={isOnline}
            onManage={isOwner && member.role !== 'owner' ? () => setSelectedMember(member) : undefined}
          />
        ))}
      </RowGroup>
      <ActionSheet
        isOpen={selectedMember !== null}
        onClose={() => setSelectedMember(null)}
        title="Manage member"
        subtitle={selectedMember?.displayName}
        actions={[
          { label: 'Make owner', icon: Crown, tone: 'warning', onPress: () => setNewOwner(selectedMember) },
          {
            label: 'Remove from household',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setRemovedMember(selectedMember),
          },
        ]}
      />
      {newOwner && <TransferOwnershipDialog member={newOwner} onClose={() => setNewOwner(null)} />}
      {removedMember && <RemoveMemberDialog member={removedMember} onClose={() => setRemovedMember(null)} />}
    </>
  );
}
