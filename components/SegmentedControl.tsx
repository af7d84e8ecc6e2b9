import { Pressable, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../theme';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-surface-muted px-1">
      <View className="absolute inset-1">
        {selectedIndex >= 0 && (
          <SlidingIndicator index={selectedIndex} count={options.length} color="foreground" />
        )}
      </View>
      {options.map((option, index) => {
        const color = index === selectedIndex ? 'background' : 'foreground';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 flex-row items-center justify-center gap-1.5 rounded-full py-2 active:opacity-70"
          >
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
