import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { ScrollView } from 'react-native';
import { Row, RowGroup, SyncBanner, TabScreen, useTabBarInset } from '../../components';
import { useHousehold } from '../../hooks/useHousehold';
import { ExportRow } from './ExportRow';
import { AppearanceRow, UnitsRow } from './preferenceRows';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function MoreScreen() {
  const { navigate } = useNavigation();
  const household = useHousehold();
  const tabBarInset = useTabBarInset();
  const householdSummary = household
    ? `${household.name} · ${household.members.length}\u00a0${pluralize('member', household.members.length)}`
    : undefined;

  return (
    <TabScreen title="More" banner={<SyncBanner />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-5 pt-1"
        contentContainerStyle={{ paddingBottom: tabBarInset + 8 }}
      >
        <ProfileCard />
        <RowGroup title="Your kitchen">
          <Row
            icon={House}
            tone="primary"
            title="Household"
            subtitle={householdSummary}
            onPress={() => navigate('Household')}
          />
          <Row icon={Heart} tone="primary" title="Saved recipes" onPress={() => navigate('SavedRecipes')} />
          <Row
            icon={Mic}
            tone="primary"
            title="Voice & devices"
            onPress={() => navigate('VoiceAndDevices')}
          />
        </RowGroup>
        <RowGroup title="Preferences">
          <Row icon={Bell} tone="info" title="Expiry reminders" onPress={() => navigate('Reminders')} />
          <UnitsRow />
          <AppearanceRow />
        </RowGroup>
        <RowGroup title="Your data">
          <Row
            icon={Download}
            tone="success"
            title="Import recipes"
            onPress={() => navigate('ImportRecipes')}
          />
          <ExportRow />
        </RowGroup>
        <RowGroup title="Help">
          <Row icon={MessageCircle} tone="warning" title="Feedback" onPress={() => navigate('Feedback')} />
          <Row icon={Info} tone="warning" title="About Sorrel" onPress={() => navigate('About')} />
        </RowGroup>
        <RowGroup title="Account">
          <SignOutRow />
          <Row icon={Trash} title="Delete account" isDestructive onPress={() => navigate('DeleteAccount')} />
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}
