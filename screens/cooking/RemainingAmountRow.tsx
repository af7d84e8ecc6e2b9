import { clsx } from 'clsx';
import { View } from 'react-native';
import { Checkbox, Chip, Field, FoodIcon, Text, TextField, useIsLargeText } from '../../components';
import { capitalizeName, formatAmount, formatUnit, roundQuantity } from '../../domain';
import { getUsedQuantity, type DeductionDraft } from './deductionForm';

/** Shortcuts for an item whose used amount is unknown, as shares of its stock that are left. */
const REMAINING_SHARES = [
  { label: 'None', share: 0 },
  { label: 'Half', share: 0.5 },
  { label: 'Most', share: 0.75 },
];

function describeUse(draft: DeductionDraft, isAmountUnknown: boolean): string {
  const quantity = getUsedQuantity(draft);
  if (quantity > 0) return `Used ${formatAmount({ quantity, unit: draft.item.unit })}`;
  return isAmountUnknown && !draft.isSelected ? 'How much is left?' : `Had ${formatAmount(draft.item)}`;
}

interface RemainingAmountRowProps {
  draft: DeductionDraft;
  /** True if the recipe's measure cannot be converted to the item's unit. */
  isAmountUnknown: boolean;
  error?: string;
  onChange: (draft: DeductionDraft) => void;
}

export function RemainingAmountRow({ draft, isAmountUnknown, error, onChange }: RemainingAmountRowProps) {
  const { item, isSelected, remainingText } = draft;
  const isLargeText = useIsLargeText();
  const name = capitalizeName(item.name);
  const summary = describeUse(draft, isAmountUnknown);
  const setRemainingText = (text: string) => onChange({ item, isSelected: true, remainingText: text });

  return (
    <Field error={error} className="px-3.5 py-2.5">
      <View className={clsx('gap-2', !isLargeText && 'flex-row items-center')}>
        <Checkbox
          label={`${name} ${summary}`}
          isChecked={isSelected}
          onChange={(isChecked) => onChange({ ...draft, isSelected: isChecked })}
          className={isLargeText ? undefined : 'flex-1'}
        >
          {!isLargeText && <FoodIcon name={item.name} category={item.category} size={24} />}
          <View className="flex-1">
            <Text variant="bodyStrong" color={isSelected ? 'foreground' : 'foreground-muted'}>
              {name}
            </Text>
            <Text variant="caption">{summary}</Text>
          </View>
        </Checkbox>
        <TextField
          label={`${name} left, in ${formatUnit(item.unit)}`}
          isLabelHidden
          isInvalid={error !== undefined}
          value={isSelected ? remainingText : ''}
          placeholder={String(item.quantity)}
          onChangeText={setRemainingText}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          trailing={
            <Text variant="caption" className="-ml-2.5 pr-3">
              {formatUnit(item.unit)}
            </Text>
          }
          className={isLargeText ? 'pl-[34px]' : 'w-[34%]'}
        />
      </View>
      {isAmountUnknown && (
        <View role="radiogroup" aria-label={`${name} left`} className="flex-row flex-wrap gap-x-2 pl-[34px]">
          {REMAINING_SHARES.map(({ label, share }) => {
            const text = String(roundQuantity(item.quantity * share));
            return (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={isSelected && remainingText === text}
                onPress={() => setRemainingText(text)}
              />
            );
          })}
        </View>
      )}
    </Field>
  );
}
