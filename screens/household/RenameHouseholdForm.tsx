import { FormikProvider } from 'formik';
import { Button, FormError } from '../../components';
import { useRenameHouseholdMutation } from '../../hooks/useHouseholdMutations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { HouseholdNameField, validateHouseholdName } from './HouseholdNameField';

export function RenameHouseholdForm({ name, onSaved }: { name: string; onSaved(): void }) {
  const renameHousehold = useRenameHouseholdMutation();
  const form = useRequestForm({
    initialValues: { name },
    validators: { name: validateHouseholdName },
    sendRequest: (values) => renameHousehold.mutateAsync(values.name, { onSuccess: onSaved }),
  });

  return (
    <FormikProvider value={form}>
      <HouseholdNameField onSubmit={form.submitOnce} />
      <FormError />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitOnce} />
    </FormikProvider>
  );
}
