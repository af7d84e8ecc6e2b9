import Heater from 'lucide-react-native/icons/heater';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { Badge, Banner, RequestDialog, Row, RowGroup } from '../../components';
import type { OvenStatus } from '../../domain';
import { useUnlinkAppliancesMutation, type Appliance, type Appliances } from '../../hooks/useAppliances';
import { showToast } from '../../stores/toastStore';
import type { Tone } from '../../theme';
import { ExpiredLinkBanner } from './ExpiredLinkBanner';

const STATUS_BADGES: Record<OvenStatus, { label: string; tone: Tone }> = {
  offline: { label: 'Offline', tone: 'neutral' },
  idle: { label: 'Online', tone: 'success' },
  waiting: { label: 'Waiting', tone: 'info' },
  running: { label: 'Running', tone: 'primary' },
  error: { label: 'Error', tone: 'danger' },
};

interface LinkedOvensProps {
  link: NonNullable<Appliances['link']>;
  ovens: Appliance[];
}

function describeOven({ brand, online, isRemoteStartEnabled }: Appliance): string {
  return [brand, online && !isRemoteStartEnabled && 'Remote start is off'].filter(Boolean).join(' · ');
}

export function LinkedOvens({ link, ovens }: LinkedOvensProps) {
  const [isUnlinkDialogOpen, setIsUnlinkDialogOpen] = useState(false);
  const unlinkMutation = useUnlinkAppliancesMutation();

  function unlinkOvens() {
    unlinkMutation.mutate(undefined, { onSuccess: () => showToast({ message: 'Ovens unlinked' }) });
  }

  return (
    <>
      <RowGroup title="Ovens" footnote={`Linked for everyone at home through ${link.accountRef}`}>
        {link.status === 'expired' && <ExpiredLinkBanner accountRef={link.accountRef} className="m-3.5" />}
        {link.status === 'unreachable' && (
          <Banner
            tone="warning"
            title="Can't reach Home Assistant"
            message="Check that it's running. We'll keep trying."
            className="m-3.5"
          />
        )}
        {link.status === 'active' && ovens.length === 0 && (
          <Row
            icon={Heater}
            tone="neutral"
            title="No ovens found yet"
            subtitle="Add the Home Connect or Miele integration in Home Assistant, and switch the oven on."
          />
        )}
        {ovens.map((oven) => (
          <Row
            key={oven.id}
            icon={Heater}
            tone={oven.online ? 'primary' : 'neutral'}
            title={oven.name}
            subtitle={describeOven(oven)}
            badge={<Badge {...STATUS_BADGES[oven.status]} />}
          />
        ))}
        <Row
          isDestructive
          icon={Unlink}
          title="Unlink ovens"
          trailing={null}
          onPress={() => setIsUnlinkDialogOpen(true)}
        />
      </RowGroup>
      <RequestDialog
        isOpen={isUnlinkDialogOpen}
        isDestructive
        title="Unlink your ovens?"
        message="Sorrel deletes its copy of your token. An oven that's on stays on."
        confirmLabel="Unlink"
        mutation={unlinkMutation}
        onConfirm={unlinkOvens}
        onClose={() => setIsUnlinkDialogOpen(false)}
      />
    </>
  );
}
