import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Banner, RequestDialog, Row, RowGroup } from '../../components';
import { useDeleteHouseholdMutation, useLeaveHouseholdMutation } from '../../hooks/useHouseholdMutations';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { Household } from '../../services/api/types';

interface ExitRowProps {
  household: Household;
  isOnline: boolean;
}

export function describeHouseholdDeletion({ name, members }: Household): string {
  const otherCount = members.length - 1;
  const audience = otherCount > 0 ? ` for you and ${pluralize('other member', otherCount, true)}` : '';
  return `The pantry, list, plan and recipes of “${name}” will be deleted${audience}. This can't be undone.`;
}

export function LeaveHouseholdRow({ household, isOnline }: ExitRowProps) {
  const leaveHousehold = useLeaveHouseholdMutation(household);
  const unsentWarning = useUnsentWarning();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon={DoorOpen}
          title="Leave household"
          isDestructive
          isDisabled={!isOnline}
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      <RequestDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={`Leave “${household.name}”?`}
        message="What you added stays with the household. You'll need an invite code to come back."
        confirmLabel="Leave"
        isDestructive
        mutation={leaveHousehold}
        onConfirm={() => leaveHousehold.mutate()}
      >
        {unsentWarning && <Banner tone="warning" message={unsentWarning} />}
      </RequestDialog>
    </>
  );
}

export function DeleteHouseholdRow({ household, isOnline }: ExitRowProps) {
  const deleteHousehold = useDeleteHouseholdMutation(household);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasOtherMembers = household.members.length > 1;

  return (
    <>
      <RowGroup footnote={hasOtherMembers ? 'To leave instead, make someone else the owner.' : undefined}>
        <Row
          icon={Trash}
          title="Delete household"
          isDestructive
          isDisabled={!isOnline}
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      <RequestDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title="Delete this household?"
        message={describeHouseholdDeletion(household)}
        confirmationText={household.name}
        confirmLabel="Delete for good"
        isDestructive
        mutation={deleteHousehold}
        onConfirm={() => deleteHousehold.mutate()}
      />
    </>
  );
}
