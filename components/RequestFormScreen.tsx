import { clsx } from 'clsx';
import { FormikProvider, type FormikContextType } from 'formik';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { FormError } from './FormError';
import { IconTile } from './IconTile';
import { FormScreen } from './Screen';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** Below this window height divided by the font scale, the icon would push a field under the keyboard. */
const MIN_HEIGHT_WITH_ICON = 740;

interface RequestFormScreenProps<Values> {
  /** The result of `useRequestForm`. */
  form: FormikContextType<Values> & { submitOnce(): void };
  icon: LucideIcon;
  title: string;
  message: string;
  submitLabel: string;
  children: ReactNode;
}

/** A screen with one form. A failure that belongs to no field shows above the submit button. */
export function RequestFormScreen<Values>({
  form,
  icon,
  title,
  message,
  submitLabel,
  children,
}: RequestFormScreenProps<Values>) {
  const { height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasRoomForIcon = height / fontScale >= MIN_HEIGHT_WITH_ICON;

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
        {hasRoomForIcon && (
          <View className="items-center">
            <IconTile icon={icon} size={68} />
          </View>
        )}
        <View className="gap-1.5 pb-2">
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text
            color="foreground-muted"
            className={clsx('text-center', !isLargeText && 'max-w-[264px] self-center')}
          >
            {message}
          </Text>
        </View>
        {children}
      </FormScreen>
    </FormikProvider>
  );
}
