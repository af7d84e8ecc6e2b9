import { useState } from 'react';
import { CATEGORIES, CATEGORY_LABELS, type Category } from '../domain';
import { FoodIcon } from './FoodIcon';
import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  leading: <FoodIcon name="" category={category} size={26} />,
}));

interface CategoryFieldProps {
  value: Category;
  onChange: (category: Category) => void;
  hint?: string;
}

export function CategoryField({ value, onChange, hint }: CategoryFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Category"
        valueLabel={CATEGORY_LABELS[value]}
        leading={<FoodIcon name="" category={value} />}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Category"
        options={CATEGORY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
