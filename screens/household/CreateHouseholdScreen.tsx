import House from 'lucide-react-native/icons/house';
import { RequestFormScreen } from '../../components';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCreateHouseholdMutation } from '../../hooks/useSetupMutations';
import { HouseholdNameField, validateHouseholdName } from './HouseholdNameField';

export function CreateHouseholdScreen() {
  const createHousehold = useCreateHouseholdMutation();
  const form = useRequestForm({
    initialValues: { name: '' },
    validators: { name: validateHouseholdName },
    sendRequest: ({ name }) => createHousehold.mutateAsync(name),
  });

  return (
    <RequestFormScreen
      form={form}
      icon={House}
      title="Name your household"
      message="Everyone you invite sees this name. You can change it later."
      submitLabel="Create household"
    >
      <HouseholdNameField onSubmit={form.submitOnce} />
    </RequestFormScreen>
  );
}
