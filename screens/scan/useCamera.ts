import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission, CameraViewProps } from '../../adapters/camera';
import { useAdapters } from '../../contexts/AdaptersContext';

export type CameraStatus = CameraPermission | 'requesting' | 'failed';

export type Camera = ReturnType<typeof useCamera>;

/** Requests the permission on mount, re-reads it on resume, and runs the camera only while it is visible. */
export function useCamera() {
  const { camera } = useAdapters();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const markFailed = useCallback(() => setStatus('failed'), []);
  const requestPermission = useCallback(
    () => void camera.requestPermission().then(setStatus, markFailed),
    [camera, markFailed],
  );

  useEffect(requestPermission, [requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsForeground(appState !== 'background');
      if (appState === 'active') camera.getPermission().then(setStatus, markFailed);
    });
    return () => subscription.remove();
  }, [camera, markFailed]);

  const viewProps: CameraViewProps = { isActive: isFocused && isForeground, isTorchOn, onError: markFailed };
  return { status, viewProps, requestPermission, toggleTorch: () => setIsTorchOn((isOn) => !isOn) };
}
