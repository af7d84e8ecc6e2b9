import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme';

interface SpringInProps {
  initialScale?: number;
  initialOffsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs its children from the initial scale and offset to their layout position on mount. */
export function SpringIn({ initialScale = 1, initialOffsetY = 0, style, children }: SpringInProps) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [initialOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  useEffect(() => {
    progress.set(withSpring(1, SPRING));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
