import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import type { ColorToken } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  dark: { className: 'bg-foreground', color: 'background' },
  ghost: { className: '', color: 'primary' },
  danger: { className: 'bg-danger', color: 'on-primary' },
  dangerGhost: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = {
  large: { className: 'min-h-13 px-5', textVariant: 'button', iconSize: 20 },
  medium: { className: 'min-h-11 px-4', textVariant: 'button', iconSize: 18 },
  small: { className: 'min-h-11 px-3.5', textVariant: 'captionStrong', iconSize: 16 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  className,
  ...pressableProps
}: ButtonProps) {
  const { color } = VARIANTS[variant];
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      {...pressableProps}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        VARIANTS[variant].className,
        SIZES[size].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && !isLargeText && <Icon icon={icon} color={color} size={SIZES[size].iconSize} />}
      <Text
        variant={SIZES[size].textVariant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
