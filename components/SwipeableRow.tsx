import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent, type PressableProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectOffset, SPRING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 76;
const SWIPE_SLOP = 10;
const SETTLE_SPRING = { ...SPRING, overshootClamping: true };

/** The close function of each open row, so that opening a row closes the others. */
const openRowClosers = new Set<() => void>();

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
        'flex-1 items-center justify-center gap-0.5 border-l border-background active:opacity-70',
        isDestructive ? 'bg-danger' : 'bg-surface-muted',
      )}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.15} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface SwipeableRowProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** Identifies the row's item. A list can recycle the row for another item, which closes it. */
  itemId: string;
  actions: readonly SwipeAction[];
  onPress: () => void;
  children: ReactNode;
}

/** A pressable row that reveals `actions` on a left swipe, and offers them to screen readers as actions. */
export function SwipeableRow({
  itemId,
  actions,
  onPress,
  className,
  children,
  ...pressableProps
}: SwipeableRowProps) {
  // The buttons mount only during a swipe, which keeps long lists cheap.
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  const isRevealed = revealedItemId === itemId;
  const actionsWidth = actions.length * ACTION_WIDTH;
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const closeRow = useCallback(() => {
    offsetX.set(
      withSpring(0, SETTLE_SPRING, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setRevealedItemId, null);
      }),
    );
  }, [offsetX]);

  // A row that is recycled while open closes at once.
  if (revealedItemId !== null && !isRevealed) setRevealedItemId(null);
  useEffect(() => {
    if (!isRevealed) return;
    openRowClosers.forEach((closeOtherRow) => closeOtherRow());
    openRowClosers.add(closeRow);
    return () => {
      openRowClosers.delete(closeRow);
      offsetX.set(0);
    };
  }, [isRevealed, offsetX, closeRow]);

  const swipe = Gesture.Pan()
    .withTestId('row-swipe')
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setRevealedItemId, itemId);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offsetX.set(clamp(offsetX.get() + changeX, -actionsWidth, 0));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const isOpening = projectOffset(translationX, velocityX) < -ACTION_WIDTH / 2;
      if (isOpening) offsetX.set(withSpring(-actionsWidth, SETTLE_SPRING));
      else scheduleOnRN(closeRow);
    });

  function runAction(action: SwipeAction) {
    closeRow();
    action.onPress();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  return (
    <View>
      {isRevealed && (
        <View className="absolute bottom-0 right-0 top-0 flex-row" style={{ width: actionsWidth }}>
          {actions.map((action) => (
            <SwipeActionButton key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          <Pressable
            role="button"
            {...pressableProps}
            accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => (isRevealed ? closeRow() : onPress())}
            className={clsx('bg-background active:bg-surface-muted', className)}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
