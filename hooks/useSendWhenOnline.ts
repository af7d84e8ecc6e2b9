import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isTransientError } from '../services/api/errors';
import { useKitchenStore } from './useKitchenStore';

const RETRY_DELAY_MS = 5000;

interface SendOptions<Value> {
  /** null while there is nothing to send. */
  unsentValue: Value | null;
  /** Must be idempotent. */
  sendValue: (value: Value) => Promise<unknown>;
  /** Called once the server has accepted or refused `value`. */
  onSettled: (value: Value) => void;
}

/** Sends `unsentValue` while the device is online, one request at a time, and retries a transient failure. */
export function useSendWhenOnline<Value>({ unsentValue, sendValue, onSettled }: SendOptions<Value>): void {
  const isOnline = useKitchenStore((state) => state.isOnline);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: sendValue,
    onSettled(_response, error, value) {
      if (!error || !isTransientError(error)) onSettled(value);
    },
  });

  useEffect(() => {
    if (unsentValue === null || !isOnline || isPending) return;
    const timeoutId = setTimeout(() => mutate(unsentValue), isError ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [unsentValue, isOnline, isPending, isError, mutate]);
}
