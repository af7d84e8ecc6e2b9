import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';

/** Returns whether notifications are required but not allowed. The permission is read again on resume. */
export function useIsPermissionMissing(isRequired: boolean): boolean {
  const { notifications } = useAdapters();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    if (!isRequired) return;
    const readPermission = async () => setIsMissing((await notifications.getPermission()) !== 'granted');
    void readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [isRequired, notifications]);

  return isRequired && isMissing;
}
