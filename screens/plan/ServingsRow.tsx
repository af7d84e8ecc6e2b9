import { View } from 'react-native';
import { Stepper, Text } from '../../components';
import { LIMITS } from '../../domain';

interface ServingsRowProps {
  value: number;
  onChange: (servings: number) => void;
}

export function ServingsRow({ value, onChange }: ServingsRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
      <Text variant="bodyStrong">Servings</Text>
      <Stepper label="servings" value={value} onChange={onChange} min={1} max={LIMITS.servings} />
    </View>
  );
}
