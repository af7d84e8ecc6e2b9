import { useField } from 'formik';
import { useState } from 'react';
import { Button, Text } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../services/api/errorMessages';
import { showToast } from '../../stores/toastStore';

interface ResendButtonProps {
  initialDelaySeconds: number;
  requestCode(): Promise<{ resendAfterSeconds: number }>;
}

/** Counts down the server's resend delay, then offers a new code, which clears the form's `code` field. */
export function ResendButton({ initialDelaySeconds, requestCode }: ResendButtonProps) {
  const [, , codeField] = useField<string>('code');
  const [resendAt, setResendAt] = useState(() => Date.now() + initialDelaySeconds * 1000);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = Math.ceil(useCountdown(resendAt) / 1000);

  async function resendCode() {
    setIsSending(true);
    try {
      const { resendAfterSeconds } = await requestCode();
      setResendAt(Date.now() + resendAfterSeconds * 1000);
      await codeField.setTouched(false, false);
      await codeField.setValue('');
      showToast({ message: 'We sent a new code' });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" className="py-3 text-center">
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      size="medium"
      label="Send a new code"
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
