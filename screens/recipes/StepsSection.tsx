import { memo } from 'react';
import { View } from 'react-native';
import { formatStepText, NumberedStep, SectionHeader, StepBadges } from '../../components';
import type { Recipe } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';

export const StepsSection = memo(function StepsSection({ recipe }: { recipe: Recipe }) {
  const unitSystem = useUnitSystem();
  if (recipe.steps.length === 0) return null;

  return (
    <View className="gap-4">
      <SectionHeader title="Steps" />
      {recipe.steps.map((text, stepIndex) => (
        <NumberedStep key={stepIndex} number={stepIndex + 1} text={formatStepText(text, unitSystem)}>
          <StepBadges recipe={recipe} stepIndex={stepIndex} />
        </NumberedStep>
      ))}
    </View>
  );
});
