import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  getFirstName,
  Icon,
  IconTile,
  RequestDialog,
  Screen,
  Text,
  useBottomInset,
  useIsLargeText,
} from '../../components';
import { useDeleteAccountMutation, useSignOut } from '../../hooks/useAccountMutations';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';

export function HouseholdSetupScreen({ navigation }: RootScreenProps<'HouseholdSetup'>) {
  const user = useSession((session) => session.user);
  const signOut = useSignOut();
  const accountDeletion = useDeleteAccountMutation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const bottomInset = useBottomInset();
  if (!user) return null;

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          foods={['bread', 'carrot', 'cheese']}
          title={`Welcome, ${getFirstName(user.displayName)}`}
          message="A household shares one pantry, one list and one plan. It can be just you."
        />
        <View className="gap-3 px-5">
          <ChoiceCard
            icon={House}
            tone="primary"
            title="Create a household"
            subtitle="Start fresh and invite others later"
            onPress={() => navigation.navigate('CreateHousehold')}
          />
          <ChoiceCard
            icon={Ticket}
            tone="success"
            title="Join a household"
            subtitle="Enter the invite code you were sent"
            onPress={() => navigation.navigate('JoinHousehold')}
          />
        </View>
        <View className="items-center px-5 pt-6" style={{ paddingBottom: bottomInset }}>
          <Text variant="caption" numberOfLines={2} className="max-w-full text-center">
            Signed in as {user.email ?? user.phone}
          </Text>
          <View className="flex-row flex-wrap justify-center">
            <Button variant="ghost" size="small" label="Sign out" onPress={signOut} />
            <Button
              variant="dangerGhost"
              size="small"
              label="Delete account"
              onPress={() => setIsDeleteOpen(true)}
            />
          </View>
        </View>
      </ScrollView>
      <RequestDialog
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        title="Delete your account?"
        message="This can't be undone."
        confirmLabel="Delete for good"
        isDestructive
        mutation={accountDeletion}
        onConfirm={() => accountDeletion.mutate({})}
      />
    </Screen>
  );
}

interface ChoiceCardProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  subtitle: string;
  onPress(): void;
}

function ChoiceCard({ icon, tone, title, subtitle, onPress }: ChoiceCardProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-4">
      {!isLargeText && <IconTile icon={icon} tone={tone} size={44} />}
      <View className="flex-1 gap-0.5">
        <Text variant="card">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      <Icon icon={ChevronRight} color="foreground-muted" size={18} />
    </Card>
  );
}
