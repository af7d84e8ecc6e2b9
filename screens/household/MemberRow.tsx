import dayjs from 'dayjs';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { Avatar, Button, Icon, IconButton, Row, useIsLargeText } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { Member } from '../../services/api/types';

interface MemberRowProps {
  member: Member;
  isOnline: boolean;
  /** Omitted if the user may not manage this member. */
  onManage?: () => void;
}

/** At large text the name takes the row's full width, so that a long surname stays whole. */
export function MemberRow({
  member: { id, displayName, role, joinedAt },
  isOnline,
  onManage,
}: MemberRowProps) {
  const isCurrentUser = useSession((session) => session.user?.id === id);
  const isLargeText = useIsLargeText();
  const joinedText = `Joined ${dayjs(joinedAt).format('MMM YYYY')}`;
  const title = isCurrentUser ? `${displayName} (you)` : displayName;
  const subtitle = role === 'owner' ? `Owner · ${joinedText}` : joinedText;
  const manageLabel = `Manage ${displayName}`;

  if (isLargeText) {
    const manageButton = onManage && (
      <Button
        variant="secondary"
        size="small"
        label="Manage"
        aria-label={manageLabel}
        isDisabled={!isOnline}
        onPress={onManage}
      />
    );
    return <Row title={title} subtitle={subtitle} badge={manageButton} />;
  }

  return (
    <Row
      leading={<Avatar name={displayName} userId={id} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="-mx-2 w-11 items-center">
          {role === 'owner' && <Icon icon={Crown} color="warning" size={18} />}
          {onManage && (
            <IconButton
              variant="ghost"
              icon={Ellipsis}
              label={manageLabel}
              isDisabled={!isOnline}
              onPress={onManage}
            />
          )}
        </View>
      }
    />
  );
}
