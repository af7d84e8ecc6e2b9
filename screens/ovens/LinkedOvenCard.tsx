import Heater from 'lucide-react-native/icons/heater';
import { View } from 'react-native';
import { Badge, Banner, Button, Card, ChipGroup, Row, Text, useAnnouncement } from '../../components';
import type { ApplianceStep } from '../../domain';
import type { Appliance } from '../../hooks/useAppliances';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { BLOCKER_NOTICES, describeFailure, describeFittedSetting, DEVICE_OFFLINE_NOTICE } from './ovenText';
import { useOvenStep } from './useOvenStep';

const COMMAND_BADGES = {
  pending: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  running: { label: 'Running', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  unknown: { label: 'No answer', tone: 'danger' },
} as const;

interface LinkedOvenCardProps {
  recipeId: string;
  step: ApplianceStep;
  ovens: [Appliance, ...Appliance[]];
}

/** Two ovens can have one name, which is "Oven" by default. */
function listOvenOptions(ovens: Appliance[]) {
  return ovens.map((oven, index) => {
    const isNameShared = ovens.some((other) => other !== oven && other.name === oven.name);
    return { value: oven.id, label: isNameShared ? `${oven.name} ${index + 1}` : oven.name };
  });
}

export function LinkedOvenCard({ recipeId, step, ovens }: LinkedOvenCardProps) {
  const unitSystem = useUnitSystem();
  const isOnline = useKitchenStore((state) => state.isOnline);
  const { oven, setting, blocker, activeState, failure, chooseOven, sendSetting } = useOvenStep(
    recipeId,
    step,
    ovens,
  );
  const { summary, adjustment } = describeFittedSetting(step, setting, unitSystem);
  const blockerNotice = isOnline ? blocker && BLOCKER_NOTICES[blocker] : DEVICE_OFFLINE_NOTICE;
  const failureState = failure?.code === 'outcome_unknown' ? 'unknown' : 'failed';
  const commandState = activeState ?? (failure && failureState);
  const badge = commandState && COMMAND_BADGES[commandState];
  useAnnouncement(badge ? `${oven.name}: ${badge.label}` : undefined);

  return (
    <Card className="py-1.5">
      <Row
        icon={Heater}
        tone="primary"
        title={oven.name}
        subtitle={summary}
        badge={badge && <Badge {...badge} />}
      />
      {adjustment && (
        <Text variant="caption" className="px-3.5 pb-2.5">
          {adjustment}
        </Text>
      )}
      {!activeState && (
        <View className="gap-2 px-3.5 pb-2">
          {ovens.length > 1 && (
            <ChipGroup label="Oven" options={listOvenOptions(ovens)} value={oven.id} onChange={chooseOven} />
          )}
          {failure && failure.code !== blocker && <Banner tone="danger" {...describeFailure(failure)} />}
          {blockerNotice && <Banner tone="warning" {...blockerNotice} />}
          <Button
            variant="dark"
            size="medium"
            label={failure ? 'Send again' : 'Send'}
            isDisabled={blockerNotice !== null}
            onPress={sendSetting}
          />
        </View>
      )}
    </Card>
  );
}
