import Heater from 'lucide-react-native/icons/heater';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { formatMinutes, type StepSettings } from '../domain';
import { useUnitSystem } from '../hooks/useUnitSystem';
import { Badge } from './Badge';
import { describeOvenSetting } from './describeOvenSetting';
import { Text } from './Text';

function formatDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const parts = [minutes > 0 && formatMinutes(minutes), seconds % 60 > 0 && `${seconds % 60} sec`];
  return parts.filter(Boolean).join(' ');
}

export function StepNumber({ stepIndex }: { stepIndex: number }) {
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-subtle px-1.5">
      <Text variant="label" color="primary">
        {stepIndex + 1}
      </Text>
    </View>
  );
}

export function StepBadges({ recipe, stepIndex }: { recipe: StepSettings; stepIndex: number }) {
  const unitSystem = useUnitSystem();
  const ovenStep = recipe.applianceSteps.find((step) => step.stepIndex === stepIndex);
  const timers = recipe.timers.filter((timer) => timer.stepIndex === stepIndex);

  if (ovenStep) {
    const label = describeOvenSetting(ovenStep, unitSystem);
    return (
      <Badge tone="primary" icon={Heater} label={label} numberOfLines={3} className="max-w-full self-start" />
    );
  }
  if (timers.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {timers.map(({ seconds }, index) => (
        <Badge key={index} icon={Timer} label={formatDuration(seconds)} />
      ))}
    </View>
  );
}
