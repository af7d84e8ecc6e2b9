import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, IconButton, Sheet, StackScreen, Text } from '../../components';
import { LIMITS } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useSession } from '../../hooks/useSession';
import type { Household } from '../../services/api/types';
import { HouseholdSkeleton } from './HouseholdSkeleton';
import { DeleteHouseholdRow, LeaveHouseholdRow } from './exitRows';
import { HouseholdLoader } from './HouseholdLoader';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { RenameHouseholdForm } from './RenameHouseholdForm';

export function HouseholdScreen() {
  return (
    <StackScreen title="Household">
      <HouseholdLoader skeleton={<HouseholdSkeleton />}>
        {(household) => <HouseholdDetails household={household} />}
      </HouseholdLoader>
    </StackScreen>
  );
}

function HouseholdDetails({ household }: { household: Household }) {
  const isOwner = useSession((session) => session.user?.id === household.ownerId);
  const isOnline = useKitchenStore((state) => state.isOnline);
  const [isRenaming, setIsRenaming] = useState(false);
  const stopRenaming = () => setIsRenaming(false);
  const ExitRow = isOwner ? DeleteHouseholdRow : LeaveHouseholdRow;

  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message="You're offline. Reconnect to change your household." />}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="headline">{household.name}</Text>
          <Text variant="caption">
            {household.members.length} of {LIMITS.householdMembers} members
          </Text>
        </View>
        <IconButton
          variant="muted"
          icon={Pencil}
          label="Rename household"
          isDisabled={!isOnline}
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <InviteCard household={household} isOwner={isOwner} isOnline={isOnline} />
      <MemberList members={household.members} isOwner={isOwner} isOnline={isOnline} />
      <ExitRow household={household} isOnline={isOnline} />
      <Sheet isOpen={isRenaming} onClose={stopRenaming} title="Rename household">
        <RenameHouseholdForm name={household.name} onSaved={stopRenaming} />
      </Sheet>
    </>
  );
}
