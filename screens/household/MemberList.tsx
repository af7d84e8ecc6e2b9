import dayjs from 'dayjs';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { ActionSheet, Avatar, Badge, IconButton, Row, RowGroup } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { Member } from '../../services/api/types';
import { RemoveMemberDialog, TransferOwnershipDialog } from './memberDialogs';

interface MemberListProps {
  members: Member[];
  isOwner: boolean;
  isOnline: boolean;
}

export function MemberList({ members, isOwner, isOnline }: MemberListProps) {
  const userId = useSession((session) => session.user?.id);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [newOwner, setNewOwner] = useState<Member | null>(null);
  const [removedMember, setRemovedMember] = useState<Member | null>(null);

  function renderManageButton(member: Member) {
    if (!isOwner || member.role === 'owner') return null;
    return (
      <IconButton
        variant="ghost"
        icon={Ellipsis}
        label={`Manage ${member.displayName}`}
        isDisabled={!isOnline}
        onPress={() => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <RowGroup title="Members">
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={member.displayName} userId={member.id} />}
            title={member.id === userId ? `${member.displayName} (you)` : member.displayName}
            subtitle={`Joined ${dayjs(member.joinedAt).format('MMM YYYY')}`}
            badge={member.role === 'owner' && <Badge icon={Crown} tone="warning" label="Owner" />}
            trailing={renderManageButton(member)}
          />
        ))}
      </RowGroup>
      <ActionSheet
        isOpen={selectedMember !== null}
        onClose={() => setSelectedMember(null)}
        title={selectedMember?.displayName ?? ''}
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
