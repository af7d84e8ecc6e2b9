import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  /** Draws `max` separate segments instead of one bar. */
  isSegmented?: boolean;
  className?: string;
}

export function ProgressBar({ label, value, max, isSegmented = false, className }: ProgressBarProps) {
  const fillRatios = isSegmented
    ? Array.from({ length: max }, (_, index) => (index < value ? 1 : 0))
    : [max > 0 ? Math.min(value / max, 1) : 0];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={max > 0 ? Math.round((value / max) * 100) : 0}
      className={clsx('flex-row gap-1', className)}
    >
      {fillRatios.map((fillRatio, index) => (
        <View key={index} className="h-[5px] flex-1 overflow-hidden rounded-full bg-border">
          <View className="h-full rounded-full bg-primary" style={{ width: `${fillRatio * 100}%` }} />
        </View>
      ))}
    </View>
  );
}
