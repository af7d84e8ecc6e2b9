import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent, type PressableProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 76;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

function SwipeActionButton({ label, icon, onPress, isDestructive }: SwipeAction) {
  const color = isDestructive ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center gap-0.5 active:opacity-70',
        isDestructive ? 'bg-danger' : 'bg-surface-muted',
      )}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SwipeableRowProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** Identifies the row's item. A list can recycle the row for another item, which closes it. */
  itemId?: string;
  /** The accessible name. Defaults to the row's text. */
  label?: string;
  actions: readonly SwipeAction[];
  onPress: () => void;
  /** The colour under the row, which hides the actions while it is closed. */
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** A pressable row that reveals `actions` on a left swipe, and offers them to screen readers as actions. */
export function SwipeableRow({
  itemId = '',
  label,
  actions,
  onPress,
  background = 'background',
  className,
  children,
  ...pressableProps
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons mount only during a swipe, which keeps long lists cheap.
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  const isRevealed = revealedItemId === itemId;

  useEffect(() => {
    if (revealedItemId !== null && revealedItemId !== itemId) swipeableRef.current?.close();
  }, [revealedItemId, itemId]);

  function runAction(action: SwipeAction) {
    swipeableRef.current?.close();
    action.onPress();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  const renderActions = () => (
    <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isRevealed &&
        actions.map((action) => (
          <SwipeActionButton key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setRevealedItemId(itemId)}
      onSwipeableClose={() => setRevealedItemId(null)}
    >
      <Pressable
        role="button"
        aria-label={label}
        {...pressableProps}
        accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={isRevealed ? undefined : () => onPress()}
        className={clsx(
          'active:bg-surface-muted',
          background === 'surface' ? 'bg-surface' : 'bg-background',
          className,
        )}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}
