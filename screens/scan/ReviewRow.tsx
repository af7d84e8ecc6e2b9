import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Checkbox, FoodIcon, Text, useIsLargeText } from '../../components';
import { formatAmount } from '../../domain';
import { getClassification, type ReviewLine } from './reviewLines';

interface ReviewRowProps {
  line: ReviewLine;
  onChange: (line: ReviewLine) => void;
  onEdit: (line: ReviewLine) => void;
}

export const ReviewRow = memo(function ReviewRow({ line, onChange, onEdit }: ReviewRowProps) {
  const classification = getClassification(line);
  const printedText = line.parsed?.raw ?? 'Added by you';
  const isLargeText = useIsLargeText();

  const amountPill = (
    <View className="rounded-full bg-surface-muted px-3 py-2">
      <Text variant="captionStrong">{formatAmount(line)}</Text>
    </View>
  );

  return (
    <View className="flex-row pl-1">
      <Checkbox
        label={line.name}
        isChecked={line.isSelected}
        onChange={(isSelected) => onChange({ ...line, isSelected })}
      />
      <Pressable
        role="button"
        accessibilityHint="Changes the name or amount"
        onPress={() => onEdit(line)}
        className="min-h-[62px] flex-1 flex-row items-center gap-2.5 py-2.5 pr-3.5 active:opacity-70"
      >
        {!isLargeText && <FoodIcon name={line.name} category={classification?.category} size={26} />}
        <View className="flex-1">
          <Text variant="bodyMedium">{line.name}</Text>
          <Text variant="caption" numberOfLines={2}>
            {classification?.isFood === false ? `${printedText} · not\u00a0food` : printedText}
          </Text>
          {isLargeText && <View className="items-start pt-1.5">{amountPill}</View>}
        </View>
        {!isLargeText && amountPill}
      </Pressable>
    </View>
  );
});
