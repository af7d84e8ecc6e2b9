import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Share from 'lucide-react-native/icons/share';
import { FloatingButton, IconButton } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { formatListAsText, getCategoryOrder } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useListActions } from '../../hooks/useListActions';
import { useShareText } from '../../hooks/useShareText';
import { selectCheckedCount, selectUncheckedCount } from './listEntries';

// Each part subscribes to its own count, so that checking an item does not render the screen.

/** The subtitle's text. Never empty, so that the header keeps its height and no row moves. */
export function ListCounts() {
  const uncheckedCount = useKitchenStore(selectUncheckedCount);
  const checkedCount = useKitchenStore(selectCheckedCount);
  if (checkedCount === 0)
    return uncheckedCount === 0 ? 'Shared with your household' : `${uncheckedCount} to buy`;
  return `${uncheckedCount === 0 ? 'All done' : `${uncheckedCount} to buy`} · ${checkedCount} checked`;
}

export function ShareListButton() {
  const shareText = useShareText();
  const { kitchenStore } = useHouseholdServices();
  const hasUncheckedItems = useKitchenStore((state) => selectUncheckedCount(state) > 0);

  function shareList() {
    const { list, settings } = kitchenStore.getState().kitchen;
    shareText(formatListAsText(list.values(), getCategoryOrder(settings)));
  }

  return hasUncheckedItems && <IconButton icon={Share} label="Share list" onPress={shareList} />;
}

export function MoveCheckedButton() {
  const { moveCheckedItemsToPantry } = useListActions();
  const hasCheckedItems = useKitchenStore((state) => selectCheckedCount(state) > 0);
  if (!hasCheckedItems) return null;

  return (
    <FloatingButton icon={Refrigerator} label="Move checked to pantry" onPress={moveCheckedItemsToPantry} />
  );
}
