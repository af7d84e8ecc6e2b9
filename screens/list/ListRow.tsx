import { clsx } from 'clsx';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Checkbox, Divider, FoodIcon, Icon, NameBadge, Text } from '../../components';
import { capitalizeName, formatListAmount, type ListItem } from '../../domain';
import { useMemberName } from '../../hooks/useHousehold';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useListActions } from '../../hooks/useListActions';

/** In a narrower window, or with larger text, the name needs the icon's width. */
const MIN_WIDTH_WITH_ICON = 340;

interface ListRowProps {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (item: ListItem) => void;
}

/** Subscribes to its own item, so that checking it re-renders no other row. */
export const ListRow = memo(function ListRow({ itemId, isFirst, isLast, onEdit }: ListRowProps) {
  const item = useKitchenStore((state) => state.kitchen.list.get(itemId));
  const authorName = useMemberName(item?.addedBy ?? null);
  const { updateItem } = useListActions();
  const { width, fontScale } = useWindowDimensions();
  if (!item) return null;

  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;
  const amount = formatListAmount(item);
  const isFromVoice = item.source === 'voice';
  const label = [item.name, amount, authorName && `added by ${authorName}`, isFromVoice && 'by voice'];

  return (
    <View className={clsx('bg-surface', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
      {!isFirst && <Divider className="mx-3.5" />}
      <View className="flex-row">
        <Checkbox
          label={label.filter(Boolean).join(', ')}
          isChecked={item.checked}
          onChange={(checked) => updateItem(item, { checked })}
          onLongPress={() => onEdit(item)}
          className="flex-1 pl-3.5"
        >
          {hasRoomForIcon && <FoodIcon name={item.name} category={item.category} />}
          {/* The details wrap below a name that leaves no room for them. */}
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5 py-2">
            <Text
              color={item.checked ? 'foreground-muted' : 'foreground'}
              className={clsx('max-w-full grow', item.checked && 'line-through')}
            >
              {capitalizeName(item.name)}
            </Text>
            <View className="flex-row items-center gap-2.5">
              {amount !== '' && <Text variant="caption">{amount}</Text>}
              {isFromVoice && (
                <View testID="voice-icon">
                  <Icon icon={Mic} color="foreground-muted" size={15} />
                </View>
              )}
              {item.addedBy && authorName && <NameBadge name={authorName} userId={item.addedBy} />}
            </View>
          </View>
        </Checkbox>
        <Pressable
          role="button"
          aria-label={`Edit ${item.name}`}
          onPress={() => onEdit(item)}
          className="-ml-1.5 w-11 items-center justify-center active:opacity-70"
        >
          <Icon icon={EllipsisVertical} color="foreground-muted" size={16} />
        </Pressable>
      </View>
    </View>
  );
});
