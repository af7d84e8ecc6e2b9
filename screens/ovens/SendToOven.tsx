import Heater from 'lucide-react-native/icons/heater';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, formatStepText, Sheet, Text } from '../../components';
import type { Recipe } from '../../domain';
import { useAppliancesQuery } from '../../hooks/useAppliances';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { OvenStepCard } from './OvenStepCard';

/** For a recipe with oven steps. Renders nothing unless an oven is linked. */
export function SendToOven({ recipe }: { recipe: Recipe }) {
  const [isOpen, setIsOpen] = useState(false);
  const unitSystem = useUnitSystem();
  const { data: appliances } = useAppliancesQuery();
  const closeSheet = () => setIsOpen(false);
  if (!appliances?.isEnabled || appliances.items.length === 0) return null;

  return (
    <>
      <Button variant="secondary" icon={Heater} label="Send to oven" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Send to oven"
        subtitle="It starts at once, so look inside first"
      >
        {recipe.applianceSteps.map((step) => (
          <View key={step.stepIndex} className="gap-1.5">
            <Text variant="overline" color="primary">
              Step {step.stepIndex + 1}
            </Text>
            <Text className="mb-1.5">{formatStepText(recipe.steps[step.stepIndex] ?? '', unitSystem)}</Text>
            <OvenStepCard recipeId={recipe.id} step={step} onNavigate={closeSheet} />
          </View>
        ))}
      </Sheet>
    </>
  );
}
