import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { EmptyState, ScannedPhoto } from '../../components';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { PageScan } from './usePageScan';

interface PageScanStatusProps {
  scan: PageScan;
  onRetry: () => void;
  onRetake: () => void;
  onCancel: () => void;
}

export function PageScanStatus({ scan, onRetry, onRetake, onCancel }: PageScanStatusProps) {
  if (scan.status === 'reading') {
    return (
      <EmptyState
        picture={<ScannedPhoto uri={scan.photoUri} />}
        title="Reading the page…"
        message="This can take up to a minute. Your photo is read, then discarded."
        secondaryAction={{ label: 'Cancel', onPress: onCancel }}
      />
    );
  }

  const isUnreadable = scan.status === 'unreadable';
  const action =
    scan.status === 'failed' && scan.canRetry
      ? { label: 'Try again', icon: RotateCw, onPress: onRetry }
      : { label: 'Retake', icon: Camera, onPress: onRetake };
  return (
    <EmptyState
      icon={isUnreadable ? ScanText : CircleAlert}
      tone={isUnreadable ? 'warning' : 'danger'}
      title="Couldn't read this page"
      message={
        isUnreadable
          ? 'Lay the page flat in good light, with the ingredients and steps filling the frame.'
          : getErrorMessage(scan.error)
      }
      action={action}
      secondaryAction={{ label: 'Paste or type it instead', onPress: onCancel }}
    />
  );
}
