import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import pluralize from 'pluralize';
import { Fragment, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Card, Dialog, Divider, Icon, StackScreen, Text } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { createPantryIndex, type ListItem } from '../../domain';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import type { EnqueuedMutation } from '../../stores/kitchen/kitchenStore';
import { showToast } from '../../stores/toastStore';
import { ClearListSheet } from './ClearListSheet';
import { EditLineSheet } from './EditLineSheet';
import {
  createEmptyLine,
  listCorrections,
  toPantryOperation,
  toReviewLine,
  type ReviewLine,
} from './reviewLines';
import { ReviewRow } from './ReviewRow';

interface ClearListOffer {
  addition: EnqueuedMutation;
  listItems: ListItem[];
}

export function ReviewReceiptScreen({ navigation, route }: RootScreenProps<'ReviewReceipt'>) {
  const today = useToday();
  const mutate = useKitchenMutation();
  const { receiptCorrectionStore } = useHouseholdServices();
  const { dialogProps, leaveWithoutAsking } = useDiscardConfirmation(true);
  const [lines, setLines] = useState(() => route.params.lines.map(toReviewLine));
  const [editedLine, setEditedLine] = useState<ReviewLine | null>(null);
  const [clearListOffer, setClearListOffer] = useState<ClearListOffer | null>(null);

  const selectedLines = lines.filter(({ isSelected }) => isSelected);
  const areAllSelected = selectedLines.length === lines.length;

  const saveLine = useCallback((savedLine: ReviewLine) => {
    setEditedLine(null);
    setLines((current) =>
      current.some(({ id }) => id === savedLine.id)
        ? current.map((line) => (line.id === savedLine.id ? savedLine : line))
        : [...current, savedLine],
    );
  }, []);

  /** The toast waits until here because the sheet would cover it. Its Undo reverts the pantry and the list. */
  function finishReview(addition: EnqueuedMutation, clearedIds: string[]) {
    const operations = clearedIds.map((id) => ({ type: 'delete' as const, id }));
    const removal = operations.length > 0 ? mutate({ collection: 'list', operations }) : null;
    const itemCountLabel = pluralize('item', selectedLines.length, true);
    showToast({
      message: removal
        ? `${itemCountLabel} added, ${clearedIds.length} cleared from your list`
        : `${itemCountLabel} added to your pantry`,
      action: {
        label: 'Undo',
        onPress() {
          removal?.undo();
          addition.undo();
        },
      },
    });
    setClearListOffer(null);
    leaveWithoutAsking(() => navigation.popTo('Tabs'));
  }

  function addSelectedLines() {
    const operations = selectedLines.map((line) => toPantryOperation(line, today));
    const addition = mutate({ collection: 'pantry', operations });
    if (!addition) return;

    const corrections = listCorrections(lines);
    if (corrections.length > 0) receiptCorrectionStore.getState().addBatch(corrections);

    const purchases = createPantryIndex(selectedLines);
    const listItems = [...addition.after.list.values()].filter(({ name }) => purchases.hasMatch(name));
    if (listItems.length > 0) setClearListOffer({ addition, listItems });
    else finishReview(addition, []);
  }

  return (
    <StackScreen
      title="Review receipt"
      footer={
        <Button
          label={`Add selected (${selectedLines.length})`}
          isDisabled={selectedLines.length === 0}
          onPress={addSelectedLines}
        />
      }
    >
      <ScrollView contentContainerClassName="px-5 pb-5">
        <View className="-mr-2.5 flex-row items-center pl-1">
          <Text variant="caption" className="flex-1 py-2">
            {pluralize('item', route.params.lines.length, true)} found. Tap one to edit.
          </Text>
          <Button
            variant="ghost"
            size="small"
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setLines(lines.map((line) => ({ ...line, isSelected: !areAllSelected })))}
          />
        </View>
        <Card>
          {lines.map((line) => (
            <Fragment key={line.id}>
              <ReviewRow line={line} onChange={saveLine} onEdit={setEditedLine} />
              <Divider className="mx-3.5" />
            </Fragment>
          ))}
          <Button
            variant="ghost"
            icon={Plus}
            label="Add a missed item"
            onPress={() => setEditedLine(createEmptyLine())}
          />
        </Card>
        <View className="mt-3.5 flex-row items-center gap-2 px-1">
          <Icon icon={ShieldCheck} color="foreground-muted" size={16} />
          <Text variant="caption" className="flex-1">
            Your photo was read and then discarded.
          </Text>
        </View>
      </ScrollView>
      <EditLineSheet line={editedLine} onSave={saveLine} onClose={() => setEditedLine(null)} />
      {clearListOffer && (
        <ClearListSheet
          items={clearListOffer.listItems}
          onDone={(itemIds) => finishReview(clearListOffer.addition, itemIds)}
        />
      )}
      <Dialog
        {...dialogProps}
        title="Discard this receipt?"
        message="Nothing from it has been added to your pantry."
        cancelLabel="Keep reviewing"
      />
    </StackScreen>
  );
}
