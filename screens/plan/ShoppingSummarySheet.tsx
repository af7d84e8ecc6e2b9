import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Button, EmptyState, FoodIcon, RowGroup, Sheet, Text } from '../../components';
import { CATEGORIES, formatAmount, type ListItem } from '../../domain';
import type { ShoppingOutcome } from '../../hooks/useShopForWeek';
import { showToast } from '../../stores/toastStore';
import { describeListChanges } from './labels';
import { SheetList } from './SheetList';

function compareItems(first: ListItem, second: ListItem): number {
  return CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category);
}

function ItemRow({ item: { name, category, quantity, unit } }: { item: ListItem }) {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-3 px-3.5 py-2">
      <FoodIcon name={name} category={category} />
      <Text variant="bodyMedium" className="flex-1">
        {name}
      </Text>
      {quantity !== null && unit !== null && (
        <Text variant="caption">{formatAmount({ quantity, unit })}</Text>
      )}
    </View>
  );
}

interface ShoppingSummarySheetProps {
  /** null closes the sheet. */
  outcome: ShoppingOutcome | null;
  onClose: () => void;
}

export function ShoppingSummarySheet({ outcome, onClose }: ShoppingSummarySheetProps) {
  const navigation = useNavigation();
  const items = outcome ? [...outcome.items].sort(compareItems) : [];
  const changes = outcome && describeListChanges(outcome);

  function undoChanges() {
    onClose();
    outcome?.undo();
    showToast({ message: 'Your list is back as it was' });
  }

  function openList() {
    onClose();
    navigation.navigate('Tabs', { screen: 'List' });
  }

  const undoButton = changes !== null && <Button variant="secondary" label="Undo" onPress={undoChanges} />;

  // Two sheets, because one that changed its height as it closed would jump.
  return (
    <>
      <Sheet
        isOpen={outcome?.items.length === 0}
        onClose={onClose}
        title="All set"
        subtitle={changes ?? undefined}
      >
        <EmptyState
          foods={['carrot', 'eggs', 'bread']}
          title="Nothing more to buy"
          message="Your pantry and basket cover the week."
        />
        {undoButton}
      </Sheet>
      <Sheet
        isOpen={items.length > 0}
        onClose={onClose}
        title={`${pluralize('item', items.length, true)} to buy`}
        subtitle={changes ?? 'Your list was already up to date'}
        height="full"
      >
        <SheetList
          actions={
            <>
              {undoButton}
              <Button label="View list" className="grow" onPress={openList} />
            </>
          }
        >
          <RowGroup footnote="What your pantry covers is left out, and so are salt, pepper, water and oil.">
            {items.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </SheetList>
      </Sheet>
    </>
  );
}
