import { useEffect, useRef, type ComponentProps } from 'react';
import { getErrorMessage } from '../services/api/errorMessages';
import { Dialog } from './Dialog';

interface RequestDialogProps extends Omit<ComponentProps<typeof Dialog>, 'isLoading' | 'error'> {
  /** The TanStack mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null; reset(): void };
}

/** Confirms one API request. It stays open until the request ends, and shows a failure. */
export function RequestDialog({ mutation, onConfirm, onClose, ...dialogProps }: RequestDialogProps) {
  // `isPending` arrives with a later render, and the second tap of a double tap can come before it.
  const isSendingRef = useRef(false);
  useEffect(() => {
    isSendingRef.current = mutation.isPending;
  });

  function confirmOnce() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    onConfirm();
  }

  function closeDialog() {
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      onConfirm={confirmOnce}
      onClose={closeDialog}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
