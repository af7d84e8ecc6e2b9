import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Button, EmptyState, FoodIcon, RowGroup, SheetBody, Text } from '../../components';
import { CATEGORIES, formatListAmount, groupListItems, type ListItem } from '../../domain';
import type { ShoppingOutcome } from '../../hooks/useShopForWeek';
import { showToast } from '../../stores/toastStore';
import { describeListChanges } from './labels';

/** A longer summary fills the window, so its sheet rises without waiting for the rows. */
const MAX_FITTED_ITEM_COUNT = 5;

function ItemRow({ item }: { item: ListItem }) {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-3 px-3.5 py-2">
      <FoodIcon name={item.name} category={item.category} />
      <Text variant="bodyMedium" className="flex-1">
        {item.name}
      </Text>
      <Text variant="caption">{formatListAmount(item)}</Text>
    </View>
  );
}

/** Returns the props of the sheet that holds a `ShoppingSummary`. */
export function getShoppingSheetProps(outcome: ShoppingOutcome) {
  const itemCount = outcome.items.length;
  return {
    title: itemCount > 0 ? `${pluralize('item', itemCount, true)} to buy` : 'All set',
    subtitle: describeListChanges(outcome) ?? 'Your list was already up to date',
    height: itemCount > MAX_FITTED_ITEM_COUNT ? 'full' : 'content',
  } as const;
}

export function ShoppingSummary({ outcome, onClose }: { outcome: ShoppingOutcome; onClose: () => void }) {
  const navigation = useNavigation();
  const items = groupListItems(outcome.items, CATEGORIES).flatMap((section) => section.items);
  const hasChanges = describeListChanges(outcome) !== null;

  function undoChanges() {
    onClose();
    showToast({ message: 'Your list is back as it was' });
    // A refusal replaces that toast with its reason.
    outcome.undo();
  }

  function openList() {
    onClose();
    navigation.navigate('Tabs', { screen: 'List' });
  }

  const content =
    items.length > 0 ? (
      <RowGroup footnote="What your pantry covers is left out, and so are salt, pepper, water and oil.">
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    ) : (
      <EmptyState
        foods={['carrot', 'eggs', 'bread']}
        title="Nothing more to buy"
        message="You have what you need."
      />
    );
  const actions = (
    <>
      {hasChanges && <Button variant="secondary" label="Undo" className="grow" onPress={undoChanges} />}
      <Button label="View list" className="grow-[6]" onPress={openList} />
    </>
  );

  return <SheetBody actions={actions}>{content}</SheetBody>;
}
