import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Row, RowGroup } from './Row';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'height'> {
  options: readonly (Option<Value> & { description?: string; leading?: ReactNode })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice that calls `onChange` and then `onClose`. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map((option) => (
            <Row
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              trailing={option.value === value ? <Icon icon={Check} color="primary" /> : null}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
