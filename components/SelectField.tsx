import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Field } from './TextField';

interface SelectFieldProps {
  label: string;
  valueLabel: string | null;
  placeholder?: string;
  onPress: () => void;
  icon?: LucideIcon;
  leading?: ReactNode;
  hint?: string;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  valueLabel,
  placeholder = 'Choose',
  onPress,
  icon,
  leading,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2.5 rounded-input border border-border bg-surface px-3.5 py-2 active:opacity-70"
      >
        {leading}
        {icon && <Icon icon={icon} color="foreground-muted" size={18} />}
        <Text color={valueLabel === null ? 'foreground-muted' : 'foreground'} className="flex-1">
          {valueLabel ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="foreground-muted" size={18} />
      </Pressable>
    </Field>
  );
}
