import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Skeleton,
  SkeletonRows,
  StateScrollView,
  SyncBanner,
  TabScreen,
  useTabBarInset,
} from '../../components';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { useToday } from '../../hooks/useToday';
import { AddItemMenu } from './AddItemMenu';
import { PantryList } from './PantryList';
import { countItemsToUseSoon, describeItemCounts } from './pantrySections';

export function PantryScreen() {
  const navigation = useNavigation();
  const items = useKitchenRows('pantry');
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const useSoonCount = useMemo(() => countItemsToUseSoon(items, today), [items, today]);

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <TabScreen
      title="Pantry"
      subtitle={items.length > 0 ? describeItemCounts(items.length, useSoonCount) : 'What you have at home'}
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton
            icon={ScanBarcode}
            label="Scan a barcode"
            onPress={() => navigation.navigate('ScanBarcode')}
          />
          <IconButton variant="primary" icon={Plus} label="Add to pantry" onPress={openMenu} />
        </>
      }
    >
      {items.length > 0 ? (
        <PantryList items={items} today={today} hasItemsToUseSoon={useSoonCount > 0} />
      ) : (
        <PantryPlaceholder onAdd={openMenu} />
      )}
      <AddItemMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </TabScreen>
  );
}

/** The loading, error or empty state of a pantry without rows. */
function PantryPlaceholder({ onAdd }: { onAdd: () => void }) {
  const navigation = useNavigation();
  const { status, retry } = useKitchenStatus();
  const tabBarInset = useTabBarInset();

  if (status === 'loading') return <PantrySkeleton />;
  return (
    <StateScrollView bottomInset={tabBarInset}>
      {status === 'error' ? (
        <ErrorState title="Couldn't load your pantry" onRetry={retry} />
      ) : (
        <EmptyState
          foods={['tomatoes', 'milk', 'bread']}
          title={'Your pantry is empty — add\u00a0or scan items'}
          message="Check off a few basics to see what you can cook right now."
          action={{
            label: 'Start with the basics',
            icon: ListChecks,
            onPress: () => navigation.navigate('PantryBasics'),
          }}
          secondaryAction={{ label: 'Add or scan items', onPress: onAdd }}
        />
      )}
    </StateScrollView>
  );
}

function PantrySkeleton() {
  return (
    <View className="gap-3.5 px-5">
      <Skeleton className="h-12 rounded-input" />
      <View className="flex-row gap-2">
        {['w-12', 'w-16', 'w-20', 'w-16'].map((widthClassName, index) => (
          <Skeleton key={index} className={`h-9 rounded-full ${widthClassName}`} />
        ))}
      </View>
      <Skeleton className="-mb-2 mt-2.5 h-5 w-20 rounded-full" />
      <SkeletonRows label="Loading your pantry" rowCount={8} />
    </View>
  );
}
