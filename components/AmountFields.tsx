import type { Ref } from 'react';
import { type TextInput } from 'react-native';
import { formatUnit, LIMITS, parseQuantityInput, roundQuantity, UNITS, type Unit } from '../domain';
import { SegmentedControl } from './SegmentedControl';
import { Field, TextField } from './TextField';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }));

interface QuantityRules {
  isOptional?: boolean;
  isZeroAllowed?: boolean;
}

/** Returns the message to show beside a quantity field that holds `text`, or undefined if it is valid. */
export function validateQuantityText(
  text: string,
  { isOptional = false, isZeroAllowed = false }: QuantityRules = {},
): string | undefined {
  if (text.trim() === '') return isOptional ? undefined : 'Enter a quantity';
  const quantity = parseQuantityInput(text);
  if (quantity === null) return 'Enter a number, like 2 or 0.75';
  if (quantity === 0) return isZeroAllowed ? undefined : 'Enter more than 0';
  if (roundQuantity(quantity) === 0) return `Enter at least ${1 / 10 ** LIMITS.quantityDecimals}`;
  if (quantity > LIMITS.quantity) return `Enter at most ${LIMITS.quantity.toLocaleString('en-US')}`;
  return undefined;
}

interface AmountFieldsProps {
  placeholder?: string;
  quantityText: string;
  unit: Unit;
  onChangeQuantityText: (text: string) => void;
  onChangeUnit: (unit: Unit) => void;
  error?: string;
  hint?: string;
  inputRef?: Ref<TextInput>;
}

export function AmountFields({
  quantityText,
  unit,
  onChangeQuantityText,
  onChangeUnit,
  placeholder,
  error,
  hint,
  inputRef,
}: AmountFieldsProps) {
  return (
    <Field hint={error ? undefined : hint}>
      <TextField
        ref={inputRef}
        label="Quantity"
        placeholder={placeholder}
        error={error}
        accessibilityHint={error ?? hint}
        value={quantityText}
        onChangeText={onChangeQuantityText}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={onChangeUnit} />
    </Field>
  );
}
