import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { Banner, StackScreen, Text } from '../../components';
import { LIMITS } from '../../domain';
import { useHousehold } from '../../hooks/useHousehold';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useSession } from '../../hooks/useSession';
import type { Household } from '../../services/api/types';
import { DeleteHouseholdRow, LeaveHouseholdRow } from './exitRows';
import { HouseholdLoader } from './HouseholdLoader';
import { HouseholdSkeleton } from './HouseholdSkeleton';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { RenameHouseholdButton } from './RenameHouseholdButton';

export function HouseholdScreen() {
  const name = useHousehold()?.name;

  return (
    <StackScreen title="Household" actions={name !== undefined && <RenameHouseholdButton name={name} />}>
      <HouseholdLoader skeleton={<HouseholdSkeleton />}>
        {(household) => <HouseholdDetails household={household} />}
      </HouseholdLoader>
    </StackScreen>
  );
}

function HouseholdDetails({ household }: { household: Household }) {
  const isOwner = useSession((session) => session.user?.id === household.ownerId);
  const isOnline = useKitchenStore((state) => state.isOnline);
  const ExitRow = isOwner ? DeleteHouseholdRow : LeaveHouseholdRow;

  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message="You're offline. Reconnect to change your household." />}
      <View>
        <Text variant="headline" maxFontSizeMultiplier={1.4}>
          {household.name}
        </Text>
        <Text variant="caption">
          {household.members.length} of {LIMITS.householdMembers} members
        </Text>
      </View>
      <InviteCard household={household} isOwner={isOwner} isOnline={isOnline} />
      <MemberList members={household.members} isOwner={isOwner} isOnline={isOnline} />
      <ExitRow household={household} isOnline={isOnline} />
    </>
  );
}
