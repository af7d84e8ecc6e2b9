import { useEffect, useEffectEvent } from 'react';
import { VERIFICATION_CODE_LENGTH } from '../../domain';

/**
 * Calls `onComplete` when `code` has all its digits. Call it after the form's hook, in the same component: on
 * React Native, Formik's callbacks see new values only after Formik's own effects have run.
 */
export function useCodeCompletion(code: string, onComplete: () => void): void {
  const notifyComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (code.length === VERIFICATION_CODE_LENGTH) notifyComplete();
  }, [code]);
}
