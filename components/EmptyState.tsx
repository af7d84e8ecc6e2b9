import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { FoodIcon } from './FoodIcon';
import { Icon } from './Icon';
import { Text } from './Text';

/** Below this window height, at normal text size, the picture shrinks to keep the actions in view. */
const MIN_REGULAR_HEIGHT = 650;

type StateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

/** Food names for the centre, left and right of the picture. */
type FoodNames = readonly [string, string, string];

function FoodPicture({ foods: [center, left, right] }: { foods: FoodNames }) {
  return (
    <View aria-hidden className="h-36 w-56 items-center justify-center">
      <View className="absolute left-0 top-12 -rotate-12 rounded-card bg-success-subtle p-3.5">
        <FoodIcon name={left} size={44} />
      </View>
      <View className="absolute right-0 top-12 rotate-12 rounded-card bg-warning-subtle p-3.5">
        <FoodIcon name={right} size={44} />
      </View>
      <View className="rounded-[34px] border-4 border-background bg-primary-subtle p-5">
        <FoodIcon name={center} size={68} />
      </View>
    </View>
  );
}

function IconPicture({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  return (
    <View className={clsx('mb-2 rounded-full p-5', TONES[tone].className)}>
      <View className="rounded-full bg-surface p-5">
        <Icon icon={icon} color={TONES[tone].color} size={36} strokeWidth={1.75} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The picture: three foods, an icon, or any element. */
  foods?: FoodNames;
  icon?: LucideIcon;
  picture?: ReactNode;
  tone?: Tone;
  action?: StateAction;
  secondaryAction?: StateAction;
  className?: string;
}

export function EmptyState({
  title,
  message,
  foods,
  icon,
  picture,
  tone = 'primary',
  action,
  secondaryAction,
  className,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  return (
    <View
      className={clsx('grow items-center justify-center gap-2', isCompact ? 'px-5 py-3' : 'p-8', className)}
    >
      {(foods || icon) && (
        <View style={isCompact ? styles.compactPicture : undefined}>
          {foods && <FoodPicture foods={foods} />}
          {icon && <IconPicture icon={icon} tone={tone} />}
        </View>
      )}
      {picture}
      <Text role="heading" aria-level={2} variant="headline" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="foreground-muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {(action || secondaryAction) && (
        <View className="mt-4 min-w-52 max-w-full gap-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ compactPicture: { marginVertical: -20, transform: [{ scale: 0.7 }] } });
