import { FormikProvider } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button, FormError, IconButton, Sheet } from '../../components';
import { useRenameHouseholdMutation } from '../../hooks/useHouseholdMutations';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRequestForm } from '../../hooks/useRequestForm';
import { HouseholdNameField, validateHouseholdName } from './HouseholdNameField';

export function RenameHouseholdButton({ name }: { name: string }) {
  const isOnline = useKitchenStore((state) => state.isOnline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Rename household"
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title="Rename household">
        <RenameHouseholdForm name={name} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

function RenameHouseholdForm({ name, onSaved }: { name: string; onSaved(): void }) {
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
