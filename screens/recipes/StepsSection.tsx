import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { SectionHeader, StepBadges, StepNumber, Text } from '../../components';
import { convertStepTemperatures, type Recipe } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';

export const StepsSection = memo(function StepsSection({ recipe }: { recipe: Recipe }) {
  const unitSystem = useUnitSystem();
  // The steps start below the screen, so they render after the first paint.
  const isRendered = useDeferredValue(true, false);
  if (!isRendered || recipe.steps.length === 0) return null;

  return (
    <View className="gap-4">
      <SectionHeader title="Steps" />
      {recipe.steps.map((text, stepIndex) => (
        <View key={stepIndex} className="flex-row items-start gap-3">
          <StepNumber stepIndex={stepIndex} />
          <View className="flex-1 gap-2 pt-0.5">
            <Text>{convertStepTemperatures(text, unitSystem)}</Text>
            <StepBadges recipe={recipe} stepIndex={stepIndex} />
          </View>
        </View>
      ))}
    </View>
  );
});
