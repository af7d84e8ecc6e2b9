import Heater from 'lucide-react-native/icons/heater';
import { Card, Row } from '../../components';
import type { ApplianceStep } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { describeOvenSetting } from '../recipes/describeOvenSetting';

export function OvenSettingCard({ ovenStep }: { ovenStep: ApplianceStep }) {
  const unitSystem = useUnitSystem();

  return (
    <Card className="py-1.5">
      <Row icon={Heater} tone="primary" title="Oven" subtitle={describeOvenSetting(ovenStep, unitSystem)} />
    </Card>
  );
}
