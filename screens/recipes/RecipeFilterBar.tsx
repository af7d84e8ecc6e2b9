import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Chip,
  ChipRow,
  DIET_LABELS,
  FilterChip,
  FoodIcon,
  MEAL_TYPE_LABELS,
  OptionSheet,
  type Option,
} from '../../components';
import { DIETS, formatMinutes, MEAL_TYPES, type Diet, type MealType } from '../../domain';
import type { BrowseFilters } from './useRecipeSections';

const MEAL_TYPE_FOODS: Record<MealType, string> = {
  breakfast: 'croissant',
  lunch: 'sandwich',
  dinner: 'spaghetti',
  dessert: 'cake',
};
const DIET_FOODS: Record<Diet, string> = {
  vegetarian: 'carrot',
  vegan: 'broccoli',
  'gluten-free': 'rice',
  'dairy-free': 'coconut',
};

const MEAL_TYPE_OPTIONS = MEAL_TYPES.map((value) => ({
  value,
  label: MEAL_TYPE_LABELS[value],
  leading: <FoodIcon name={MEAL_TYPE_FOODS[value]} size={28} />,
}));
const TIME_OPTIONS = [15, 30, 45, 60].map((value) => ({ value, label: `Up to ${formatMinutes(value)}` }));
const DIET_OPTIONS = DIETS.map((value) => ({
  value,
  label: DIET_LABELS[value],
  leading: <FoodIcon name={DIET_FOODS[value]} size={28} />,
}));

interface FilterPickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterPicker<Value>({ label, options, value, onChange }: FilterPickerProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterChip
        label={label}
        valueLabel={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        onClear={() => onChange(null)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface RecipeFilterBarProps {
  filters: BrowseFilters;
  onChange: (changes: Partial<BrowseFilters>) => void;
  hasOwnRecipes: boolean;
  hasExpiringItems: boolean;
}

export const RecipeFilterBar = memo(function RecipeFilterBar({
  filters,
  onChange,
  hasOwnRecipes,
  hasExpiringItems,
}: RecipeFilterBarProps) {
  const { mealType, maxMinutes, diet, isOwnOnly, isUseItUp } = filters;

  return (
    <ChipRow>
      {(hasExpiringItems || isUseItUp) && (
        <Chip label="Use it up" isSelected={isUseItUp} onPress={() => onChange({ isUseItUp: !isUseItUp })} />
      )}
      <FilterPicker
        label="Meal"
        options={MEAL_TYPE_OPTIONS}
        value={mealType}
        onChange={(value) => onChange({ mealType: value })}
      />
      <FilterPicker
        label="Time"
        options={TIME_OPTIONS}
        value={maxMinutes}
        onChange={(value) => onChange({ maxMinutes: value })}
      />
      <FilterPicker
        label="Diet"
        options={DIET_OPTIONS}
        value={diet}
        onChange={(value) => onChange({ diet: value })}
      />
      {(hasOwnRecipes || isOwnOnly) && (
        <Chip label="Ours" isSelected={isOwnOnly} onPress={() => onChange({ isOwnOnly: !isOwnOnly })} />
      )}
    </ChipRow>
  );
});
