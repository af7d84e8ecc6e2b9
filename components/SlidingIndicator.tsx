import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING, useColors, type ColorToken } from '../theme';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  color: ColorToken;
}

/** A pill that slides behind the item at `index`, in a row of `count` items of equal width. */
export function SlidingIndicator({ index, count, color }: SlidingIndicatorProps) {
  const backgroundColor = useColors()[color];
  const position = useSharedValue(index);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.get() * 100}%` }] }));

  useEffect(() => {
    position.set(withSpring(index, SPRING));
  }, [index, position]);

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: 0,
          bottom: 0,
          width: `${100 / count}%`,
          borderRadius: 999,
          backgroundColor,
        },
        animatedStyle,
      ]}
    />
  );
}
