import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectOffset, SPRING } from '../../theme';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 64;
const DRAG_RATIO = 0.4;

interface StepSwipeAreaProps {
  /** Called with 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (stepOffset: number) => void;
  children: ReactNode;
}

export function StepSwipeArea({ onSwipe, children }: StepSwipeAreaProps) {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId('step-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = projectOffset(translationX, velocityX);
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
    })
    .onFinalize(() => offsetX.set(withSpring(0, SPRING)));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
