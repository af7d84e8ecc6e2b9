import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** One placeholder shape. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

interface SkeletonGroupProps {
  label?: string;
  className?: string;
  children: ReactNode;
}

/** Pulses the shapes inside it with one animation, and presents them to screen readers as one element. */
export function SkeletonGroup({ label = 'Loading', className, children }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} aria-busy style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** Placeholders for a list of rows that each have a tile and two lines of text. */
export function SkeletonRows({
  rowCount = 6,
  ...groupProps
}: Omit<SkeletonGroupProps, 'children'> & { rowCount?: number }) {
  return (
    <SkeletonGroup {...groupProps}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-[9px]">
          <Skeleton className="h-11 w-11 rounded-input" />
          <View className="flex-1 gap-2">
            <Skeleton className={clsx('h-3.5 rounded-full', index % 2 === 0 ? 'w-1/2' : 'w-2/3')} />
            <Skeleton className="h-3 w-1/4 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
