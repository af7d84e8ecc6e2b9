import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import {
  ErrorState,
  FloatingButton,
  IconButton,
  StateScrollView,
  SyncBanner,
  TabScreen,
  useTabBarInset,
} from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { formatListAsText, getCategoryOrder } from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { useListActions } from '../../hooks/useListActions';
import { useShareText } from '../../hooks/useShareText';
import { ListMenu } from './ListMenu';
import { ListSections } from './ListSections';
import { ListSkeleton } from './ListSkeleton';
import { QuickAdd } from './QuickAdd';

export function ListScreen() {
  const shareText = useShareText();
  const { kitchenStore } = useHouseholdServices();
  const { status, retry } = useKitchenStatus();
  const { moveCheckedItemsToPantry } = useListActions();
  const tabBarInset = useTabBarInset();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const items = useKitchenRows('list');
  const checkedCount = items.filter((item) => item.checked).length;
  const uncheckedCount = items.length - checkedCount;

  function shareList() {
    const { list, settings } = kitchenStore.getState().kitchen;
    shareText(formatListAsText(list.values(), getCategoryOrder(settings)));
  }

  return (
    <TabScreen
      title="List"
      subtitle={describeCounts(uncheckedCount, checkedCount)}
      banner={<SyncBanner />}
      actions={
        <>
          {uncheckedCount > 0 && <IconButton icon={Share} label="Share list" onPress={shareList} />}
          <IconButton icon={Ellipsis} label="List options" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      {status === 'loading' && <ListSkeleton />}
      {status === 'error' && (
        <StateScrollView bottomInset={tabBarInset}>
          <ErrorState title="Couldn't load your list" onRetry={retry} />
        </StateScrollView>
      )}
      {status === 'ready' && (
        <>
          <QuickAdd />
          <ListSections />
        </>
      )}
      {checkedCount > 0 && (
        <FloatingButton
          icon={Refrigerator}
          label="Move checked to pantry"
          onPress={moveCheckedItemsToPantry}
        />
      )}
      <ListMenu isOpen={isMenuOpen} hasCheckedItems={checkedCount > 0} onClose={() => setIsMenuOpen(false)} />
    </TabScreen>
  );
}

// Never empty, so that the header keeps its height and no row moves.
function describeCounts(uncheckedCount: number, checkedCount: number): string {
  if (checkedCount === 0)
    return uncheckedCount === 0 ? 'Shared with your household' : `${uncheckedCount} to buy`;
  return `${uncheckedCount === 0 ? 'All done' : `${uncheckedCount} to buy`} · ${checkedCount} checked`;
}
