import { useFormik } from 'formik';
import { getErrorMessage } from '../services/api/errorMessages';
import { getErrorCode } from '../services/api/errors';

type Validator = (text: string) => string | undefined;

interface RequestFormOptions<Name extends string> {
  initialValues: Record<Name, string>;
  validators: Partial<Record<NoInfer<Name>, Validator>>;
  /** The field that shows each API error code. Any other failure becomes the form's `status`. */
  fieldsByErrorCode?: Record<string, NoInfer<Name>>;
  sendRequest(values: Record<NoInfer<Name>, string>): Promise<unknown>;
}

/** A Formik form of text fields that submits one API request and keeps its values if the request fails. */
export function useRequestForm<Name extends string>({
  initialValues,
  validators,
  fieldsByErrorCode = {},
  sendRequest,
}: RequestFormOptions<Name>) {
  const form = useFormik<Record<Name, string>>({
    initialValues,
    // Validation on blur would clear an API error from a field that has not changed.
    validateOnBlur: false,
    validate(values) {
      const names = Object.keys(values) as Name[];
      const entries = names.map((name) => [name, validators[name]?.(values[name])]);
      return Object.fromEntries(entries.filter(([, message]) => message));
    },
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        await sendRequest(values);
      } catch (error) {
        const name = fieldsByErrorCode[getErrorCode(error) ?? ''];
        if (name) setFieldError(name, getErrorMessage(error));
        else setStatus(getErrorMessage(error));
      }
    },
  });

  // The keyboard's return key stays enabled during a request, unlike the submit button.
  function submitOnce() {
    if (!form.isSubmitting) void form.submitForm();
  }

  return { ...form, submitOnce };
}
