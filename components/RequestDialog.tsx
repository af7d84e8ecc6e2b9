import type { ComponentProps } from 'react';
import { getErrorMessage } from '../services/api/errorMessages';
import { Dialog } from './Dialog';

interface RequestDialogProps extends Omit<ComponentProps<typeof Dialog>, 'isLoading' | 'error'> {
  /** The TanStack mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null; reset(): void };
}

/** Confirms one API request. It stays open until the request ends, and shows a failure. */
export function RequestDialog({ mutation, onClose, ...dialogProps }: RequestDialogProps) {
  function closeDialog() {
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={closeDialog}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
