import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { Tone } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Shown in place of the chevron, or below the subtitle at large text. */
  badge?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  badge,
  onPress,
  trailing,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: RowProps) {
  const isLargeText = useIsLargeText();
  const rowClassName = clsx('min-h-14 flex-row items-center gap-3 px-3.5 py-2.5', isDisabled && 'opacity-40');
  const chevron = onPress && !badge && <Icon icon={ChevronRight} color="foreground-muted" size={18} />;
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isLargeText && badge ? <View className="items-start pt-1">{badge}</View> : null}
      </View>
      {value ? (
        <Text variant="caption" numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {!isLargeText && badge}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;

  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(rowClassName, 'active:bg-surface-muted')}
    >
      {content}
    </Pressable>
  );
}

interface RowGroupProps {
  title?: string;
  footnote?: string;
  className?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ title, footnote, className, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className={clsx('gap-2', className)}>
      {title ? <SectionHeader variant="overline" title={title} /> : null}
      <Card className="overflow-hidden">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-3.5" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
