import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState, SectionHeader, useScrollBuffer, useTabBarInset } from '../../components';
import { CATEGORY_LABELS, type ListItem } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { BuyAgain } from './BuyAgain';
import { EditItemSheet } from './EditItemSheet';
import { getHeaderCategory, isItemEntry, selectListEntries, type ListEntry } from './listEntries';
import { ListRow } from './ListRow';

/** Room for the "Move checked to pantry" button, reserved always so that its appearance moves nothing. */
const FLOATING_BUTTON_SPACE = 64;

function EmptyList() {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Nothing to buy"
      message="Add an item above, or plan some meals and shop for the whole week at once."
      foods={['baguette', 'apples', 'cheddar']}
      secondaryAction={{
        label: 'Plan meals',
        icon: CalendarDays,
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
      }}
      className="mt-6"
    />
  );
}

export const ListSections = memo(function ListSections() {
  const entries = useKitchenStore(useShallow(selectListEntries));
  const tabBarInset = useTabBarInset();
  const [editedItem, setEditedItem] = useState<ListItem | null>(null);
  const { isAtTop, bufferProps } = useScrollBuffer();

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ListEntry>) {
    const category = getHeaderCategory(entry);
    if (category)
      return <SectionHeader variant="overline" title={CATEGORY_LABELS[category]} className="pb-1.5 pt-3.5" />;
    return (
      <ListRow
        itemId={entry}
        isFirst={!isItemEntry(entries[index - 1])}
        isLast={!isItemEntry(entries[index + 1])}
        onEdit={setEditedItem}
      />
    );
  }

  return (
    <>
      <FlashList
        data={entries}
        {...bufferProps}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry}
        getItemType={(entry) => (isItemEntry(entry) ? 'item' : 'header')}
        ListEmptyComponent={EmptyList}
        ListFooterComponent={BuyAgain}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // At the top, keeping the first row in place would hide the rows that are added above it.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: tabBarInset + FLOATING_BUTTON_SPACE }}
      />
      <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />
    </>
  );
});
