import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <View
      className={clsx('items-center justify-center', TONES[tone].className)}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon icon={icon} color={TONES[tone].color} size={size / 2} />
    </View>
  );
}
