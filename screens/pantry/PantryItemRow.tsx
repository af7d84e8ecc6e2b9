import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Divider, FoodTile, SwipeableRow, Text, useIsLargeText } from '../../components';
import {
  capitalizeName,
  formatAmount,
  assessExpiry,
  type CalendarDate,
  type ExpiryAssessment,
  type PantryItem,
} from '../../domain';
import { describeDaysLeft, formatDaysLeft } from './expiryLabels';
import { usePantryItemActions } from './usePantryItemActions';

function ExpiryBadge({ level, daysLeft }: ExpiryAssessment) {
  const label = formatDaysLeft(daysLeft);
  if (level === 'fine') return <Text variant="caption">{label}</Text>;
  return <Badge label={label} tone={level === 'amber' ? 'warning' : 'danger'} />;
}

interface PantryItemRowProps {
  item: PantryItem;
  today: CalendarDate;
  onEdit: (itemId: string) => void;
}

export const PantryItemRow = memo(function PantryItemRow({ item, today, onEdit }: PantryItemRowProps) {
  const { addItemToList, deleteItem } = usePantryItemActions();
  const isLargeText = useIsLargeText();
  const name = capitalizeName(item.name);
  const amount = item.quantity > 0 ? formatAmount(item) : 'Used up';
  const expiry = item.quantity > 0 && item.expiresOn ? assessExpiry(item.expiresOn, today) : null;

  return (
    <>
      <SwipeableRow
        itemId={item.id}
        accessibilityHint={expiry ? describeDaysLeft(expiry.daysLeft) : undefined}
        onPress={() => onEdit(item.id)}
        actions={[
          { label: 'Edit', icon: Pencil, onPress: () => onEdit(item.id) },
          { label: 'Add to list', icon: ListPlus, onPress: () => addItemToList(item) },
          { label: 'Delete', icon: Trash2, onPress: () => deleteItem(item), isDestructive: true },
        ]}
        className="flex-row items-center gap-3 px-5 py-[9px]"
      >
        <FoodTile name={item.name} category={item.category} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
            {name}
          </Text>
          <Text variant="caption">{amount}</Text>
          {expiry && isLargeText && (
            <View className="flex-row">
              <ExpiryBadge {...expiry} />
            </View>
          )}
        </View>
        {expiry && !isLargeText && <ExpiryBadge {...expiry} />}
      </SwipeableRow>
      <Divider className="mx-5" />
    </>
  );
});
