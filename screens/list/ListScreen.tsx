import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import {
  ErrorState,
  IconButton,
  StateScrollView,
  SyncBanner,
  TabScreen,
  useTabBarInset,
} from '../../components';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { ListCounts, MoveCheckedButton, ShareListButton } from './ListCounters';
import { ListMenu } from './ListMenu';
import { ListSections } from './ListSections';
import { ListSkeleton } from './ListSkeleton';
import { QuickAdd } from './QuickAdd';

export function ListScreen() {
  const { status, retry } = useKitchenStatus();
  const tabBarInset = useTabBarInset();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <TabScreen
      title="List"
      subtitle={<ListCounts />}
      banner={<SyncBanner />}
      actions={
        <>
          <ShareListButton />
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
      <MoveCheckedButton />
      <ListMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </TabScreen>
  );
}
