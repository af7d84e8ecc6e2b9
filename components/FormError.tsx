import { useFormikContext } from 'formik';
import { Banner } from './Banner';

/** Shows the enclosing Formik form's `status`: a failure that belongs to no field. */
export function FormError() {
  const { status } = useFormikContext();
  return status ? <Banner tone="danger" message={status} /> : null;
}
