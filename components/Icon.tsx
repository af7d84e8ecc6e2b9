import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors, type ColorToken } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const strokeColor = useColors()[color];
  return (
    <Glyph
      aria-hidden
      color={strokeColor}
      fill={isFilled ? strokeColor : 'none'}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
});
