import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { FormError } from './FormError';
import { FormScreen } from './Screen';
import { Text } from './Text';

interface RequestFormScreenProps<Values> {
  /** The result of `useRequestForm`. */
  form: FormikContextType<Values> & { submitOnce(): void };
  title: string;
  message: string;
  submitLabel: string;
  children: ReactNode;
}

/** A screen with one form. A failure that belongs to no field shows above the submit button. */
export function RequestFormScreen<Values>({
  form,
  title,
  message,
  submitLabel,
  children,
}: RequestFormScreenProps<Values>) {
  return (
    <FormikProvider value={form}>
      <FormScreen
        footer={
          <>
            <FormError />
            <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitOnce} />
          </>
        }
      >
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="foreground-muted">{message}</Text>
        </View>
        {children}
      </FormScreen>
    </FormikProvider>
  );
}
