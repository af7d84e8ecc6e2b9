import { FormikProvider, useFormik } from 'formik';
import {
  AmountFields,
  Button,
  FormTextField,
  Sheet,
  validateNameText,
  validateQuantityText,
} from '../../components';
import { cleanName, omitUndefined, parseQuantityInput, roundQuantity } from '../../domain';
import type { ReviewLine } from './reviewLines';

interface EditLineSheetProps {
  /** null while the sheet is closed. */
  line: ReviewLine | null;
  onSave: (line: ReviewLine) => void;
  onClose: () => void;
}

export function EditLineSheet({ line, onSave, onClose }: EditLineSheetProps) {
  return (
    <Sheet
      isOpen={line !== null}
      onClose={onClose}
      title={line?.name ? 'Edit item' : 'Add a missed item'}
      subtitle={line?.parsed ? `Printed as ${line.parsed.raw}` : undefined}
    >
      {line && <LineForm key={line.id} line={line} onSave={onSave} />}
    </Sheet>
  );
}

function LineForm({ line, onSave }: { line: ReviewLine; onSave: EditLineSheetProps['onSave'] }) {
  const form = useFormik({
    initialValues: { name: line.name, quantityText: String(line.quantity), unit: line.unit },
    validate: ({ name, quantityText }) =>
      omitUndefined({ name: validateNameText(name), quantityText: validateQuantityText(quantityText) }),
    onSubmit({ name, quantityText, unit }) {
      const quantity = roundQuantity(parseQuantityInput(quantityText) ?? line.quantity);
      onSave({ ...line, name: cleanName(name), quantity, unit, isSelected: true });
    },
  });
  const isRenamed = line.parsed !== null && cleanName(form.values.name) !== line.parsed.name;

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="name"
        label="Name"
        hint={isRenamed ? 'Remembered for your next receipt' : undefined}
        autoFocus={line.name === ''}
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <AmountFields
        quantityText={form.values.quantityText}
        unit={form.values.unit}
        error={form.submitCount > 0 ? form.errors.quantityText : undefined}
        onChangeQuantityText={(text) => form.setFieldValue('quantityText', text)}
        onChangeUnit={(unit) => form.setFieldValue('unit', unit)}
      />
      <Button label="Done" onPress={() => form.handleSubmit()} />
    </FormikProvider>
  );
}
