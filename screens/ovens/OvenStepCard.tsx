import Heater from 'lucide-react-native/icons/heater';
import { Card, describeOvenSetting, Row } from '../../components';
import type { ApplianceStep } from '../../domain';
import { useAppliancesQuery } from '../../hooks/useAppliances';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { ExpiredLinkBanner } from './ExpiredLinkBanner';
import { LinkedOvenCard } from './LinkedOvenCard';

interface OvenStepCardProps {
  recipeId: string;
  step: ApplianceStep;
  /** Called before the card opens another screen. */
  onNavigate?: () => void;
}

/** The oven setting of a step. Without a usable link, the cook sets the oven by hand. */
export function OvenStepCard({ recipeId, step, onNavigate }: OvenStepCardProps) {
  const unitSystem = useUnitSystem();
  const { data: appliances } = useAppliancesQuery();
  const link = appliances?.isEnabled ? appliances.link : null;
  const [firstOven, ...otherOvens] = appliances?.items ?? [];

  if (link && link.status !== 'expired' && firstOven) {
    return <LinkedOvenCard recipeId={recipeId} step={step} ovens={[firstOven, ...otherOvens]} />;
  }
  return (
    <Card className="py-1.5">
      <Row icon={Heater} tone="primary" title="Oven" subtitle={describeOvenSetting(step, unitSystem)} />
      {link?.status === 'expired' && (
        <ExpiredLinkBanner accountRef={link.accountRef} onNavigate={onNavigate} className="mx-3.5 mb-2" />
      )}
    </Card>
  );
}
