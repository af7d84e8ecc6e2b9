import { FormikProvider, useFormik } from 'formik';
import { Button, FormTextField, Sheet } from '../../components';
import { findBarcodeProblem, normalizeBarcode, type BarcodeProblem } from '../../domain';

const PROBLEM_MESSAGES: Record<BarcodeProblem, string> = {
  wrong_format: 'Enter all 8, 12 or 13 digits',
  wrong_check_digit: 'One digit looks wrong. Check the package',
};

interface TypeBarcodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called with the normalized barcode. */
  onSubmit: (barcode: string) => void;
}

export function TypeBarcodeSheet({ isOpen, onClose, onSubmit }: TypeBarcodeSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Type the barcode">
      <BarcodeForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function BarcodeForm({ onSubmit }: Pick<TypeBarcodeSheetProps, 'onSubmit'>) {
  const form = useFormik({
    initialValues: { digits: '' },
    validate({ digits }) {
      const problem = findBarcodeProblem(digits);
      return problem ? { digits: PROBLEM_MESSAGES[problem] } : {};
    },
    onSubmit({ digits }) {
      const barcode = normalizeBarcode(digits);
      if (barcode) onSubmit(barcode);
    },
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="digits"
        label="Barcode number"
        hint="Include the small digits at each end"
        inputMode="numeric"
        autoFocus
        returnKeyType="search"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Button label="Look up" onPress={() => form.handleSubmit()} />
    </FormikProvider>
  );
}
