import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Chip, ChipRow, FoodIcon, IconButton, TextField, useIsLargeText } from '../../components';
import {
  capitalizeName,
  findItemProblem,
  LIMITS,
  parseItemText,
  parseTypedItems,
  suggestItemNames,
  toNewListFields,
  type ItemProblem,
  type ParsedItem,
} from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useListActions } from '../../hooks/useListActions';

const SUGGESTION_COUNT = 6;

const PROBLEM_MESSAGES: Record<ItemProblem, string> = {
  name_missing: 'Add a name after the quantity',
  name_too_long: `Names can have up to ${LIMITS.nameLength} characters`,
  quantity_too_small: 'The quantity needs to be more than 0',
  quantity_too_large: 'The quantity can be up to 1,000,000',
};

export const QuickAdd = memo(function QuickAdd() {
  const { addItems } = useListActions();
  const history = useKitchenStore((state) => state.kitchen.itemHistory);
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  /** Adds all of `items` or none, and clears the field only after adding them. */
  function submitItems(items: ParsedItem[]) {
    inputRef.current?.focus();
    const problem = items.map(findItemProblem).find(Boolean);
    if (problem) setError(PROBLEM_MESSAGES[problem]);
    else if (items.length === 0 || addItems(items.map(toNewListFields))) setText('');
  }

  function handleChangeText(nextText: string) {
    setError(undefined);
    setText(nextText.replace(/\n+$/, ''));
    // A new line arrives from a hardware Enter key or with a pasted list.
    if (nextText.split('\n').length > text.split('\n').length) submitItems(parseTypedItems(nextText));
  }

  const typedItems = parseTypedItems(text);
  const lastItem = typedItems.at(-1);
  const suggestions = lastItem && !error ? suggestItemNames(lastItem.name, history, SUGGESTION_COUNT) : [];
  const submitText = () => submitItems(typedItems);

  /** The suggestion completes the last typed item, which keeps its amount. */
  function submitSuggestion(name: string) {
    const amount = { quantity: lastItem?.quantity ?? null, unit: lastItem?.unit ?? null };
    submitItems([...typedItems.slice(0, -1), { ...parseItemText(name), name, ...amount }]);
  }

  return (
    <View className="gap-1 pb-1">
      {/* Multiline, because a single-line field joins pasted lines. */}
      <TextField
        ref={inputRef}
        label="Add an item"
        isLabelHidden
        placeholder={isLargeText ? 'Add an item' : 'Add an item, like “2 kg rice”'}
        icon={Plus}
        iconColor="primary"
        className="px-5"
        multiline
        numberOfLines={1}
        returnKeyType="next"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={submitText}
        trailing={
          text !== '' && (
            <IconButton
              variant="ghost"
              color="primary"
              icon={ArrowUp}
              label="Add to list"
              onPress={submitText}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={capitalizeName(name)}
              aria-label={`Add ${name}`}
              leading={<FoodIcon name={name} size={18} />}
              onPress={() => submitSuggestion(name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
});
