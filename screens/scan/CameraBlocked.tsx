import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { Button } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { MessageLayout } from './MessageLayout';
import type { Camera, CameraStatus } from './useCamera';

type BlockedStatus = Exclude<CameraStatus, 'granted' | 'requesting'>;

const MESSAGES: Record<BlockedStatus, { title: string; message: string }> = {
  undetermined: { title: 'Camera access is off', message: 'Sorrel needs the camera to scan.' },
  denied: { title: 'Camera access is off', message: 'Allow the camera in Settings, then come back to scan.' },
  unavailable: { title: 'No camera found', message: "This phone has none, or it's turned off." },
  failed: { title: "The camera didn't start", message: 'Another app may be using it.' },
};

export function isCameraBlocked(status: CameraStatus): status is BlockedStatus {
  return status !== 'granted' && status !== 'requesting';
}

interface CameraBlockedProps {
  screenTitle: string;
  status: BlockedStatus;
  onRetry: Camera['requestPermission'];
  /** The buttons that work without a camera. */
  children: ReactNode;
}

export function CameraBlocked({ screenTitle, status, onRetry, children }: CameraBlockedProps) {
  const { system } = useAdapters();

  return (
    <MessageLayout screenTitle={screenTitle} icon={CameraOff} {...MESSAGES[status]}>
      {status === 'undetermined' && <Button label="Allow camera" onPress={onRetry} />}
      {status === 'failed' && <Button label="Try again" onPress={onRetry} />}
      {(status === 'denied' || status === 'unavailable') && (
        <Button label="Open settings" onPress={() => void system.openSettings()} />
      )}
      {children}
    </MessageLayout>
  );
}
