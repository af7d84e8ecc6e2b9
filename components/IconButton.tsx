import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { SHADOWS, type ColorToken } from '../theme';
import { Icon } from './Icon';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  muted: { className: 'bg-surface-muted', color: 'foreground' },
  ghost: { className: '', color: 'foreground-muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'disabled' | 'onPress' | 'style'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'medium',
  color = VARIANTS[variant].color,
  isFilled,
  isDisabled = false,
  className,
  ...pressableProps
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...pressableProps}
      style={variant === 'surface' ? SHADOWS.card : undefined}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-70',
        size === 'large' ? 'h-14 w-14' : 'h-11 w-11',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={color} size={size === 'large' ? 24 : 20} isFilled={isFilled} />
    </Pressable>
  );
}
