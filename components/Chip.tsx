import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** When defined, the role defaults to checkbox instead of button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
  ...accessibilityProps
}: ChipProps) {
  const role = accessibilityProps.role ?? (isSelected === undefined ? 'button' : 'checkbox');
  const color = isSelected ? 'background' : 'foreground';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityProps['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
        )}
      >
        {leading}
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
      </View>
    </Pressable>
  );
}

interface FilterChipProps {
  label: string;
  /** The label of the active choice, or null while the filter is off. */
  valueLabel: string | null;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({ label, valueLabel, onPress, onClear }: FilterChipProps) {
  if (valueLabel === null) return <Chip label={label} trailingIcon={ChevronDown} onPress={onPress} />;

  return (
    <Chip
      role="button"
      aria-label={`Clear ${label}: ${valueLabel}`}
      label={valueLabel}
      isSelected
      trailingIcon={X}
      onPress={onClear}
    />
  );
}

/** A horizontally scrolling row that spans the screen and pads its chips by the screen padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
}

/** A single choice among chips, which wrap unless `isScrollable` is set. */
export function ChipGroup<Value>({ label, options, value, onChange, isScrollable }: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-x-2', !isScrollable && 'flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  return isScrollable ? <ChipRow>{chips}</ChipRow> : chips;
}
