import { View } from 'react-native';
import { Chip, ChipRow, Deferred, FoodIcon } from '../../components';
import { capitalizeName, cleanName, suggestFoods } from '../../domain';

const SUGGESTION_COUNT = 6;
const STARTER_NAMES = ['milk', 'eggs', 'bread', 'butter', 'tomatoes', 'onions'];

interface FoodSuggestionsProps {
  typedName: string;
  onSelect: (name: string) => void;
}

/** Completions of `typedName`. The row keeps its height without any, so the fields below it stay in place. */
export function FoodSuggestions({ typedName, onSelect }: FoodSuggestionsProps) {
  const names =
    cleanName(typedName) === ''
      ? STARTER_NAMES
      : suggestFoods(typedName, SUGGESTION_COUNT).map(({ name }) => name);

  return (
    <View role="group" aria-label="Suggestions" className="-mx-5 min-h-11">
      <Deferred>
        <ChipRow>
          {names.map(capitalizeName).map((name) => (
            <Chip
              key={name}
              label={name}
              leading={<FoodIcon name={name} size={18} />}
              onPress={() => onSelect(name)}
            />
          ))}
        </ChipRow>
      </Deferred>
    </View>
  );
}
