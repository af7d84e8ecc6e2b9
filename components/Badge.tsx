import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  numberOfLines?: number;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, numberOfLines = 1, className }: BadgeProps) {
  const { color } = TONES[tone];

  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-badge px-[9px] py-1',
        TONES[tone].className,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={13} strokeWidth={2.5} />}
      <Text variant="label" color={color} numberOfLines={numberOfLines} className="shrink">
        {label}
      </Text>
    </View>
  );
}
