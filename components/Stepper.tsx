import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text, type TextVariant } from './Text';

interface StepperProps {
  /** Names the quantity in the buttons' accessible names, as in "Increase servings". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
  valueVariant?: TextVariant;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  formatValue = String,
  valueVariant = 'captionStrong',
}: StepperProps) {
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        variant="ghost"
        color="foreground"
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - 1, min))}
      />
      <Text aria-live="polite" variant={valueVariant} className="min-w-5 shrink grow py-2 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        variant="ghost"
        color="foreground"
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + 1, max))}
      />
    </View>
  );
}
