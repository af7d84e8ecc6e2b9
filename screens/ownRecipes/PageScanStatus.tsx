import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import { EmptyState, ScannedPhoto } from '../../components';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { PageScan } from './usePageScan';

interface PageScanStatusProps {
  scan: PageScan;
  onRetake: () => void;
  onCancel: () => void;
}

export function PageScanStatus({ scan, onRetake, onCancel }: PageScanStatusProps) {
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
      action={{ label: 'Retake', icon: Camera, onPress: onRetake }}
      secondaryAction={{ label: 'Paste or type it instead', onPress: onCancel }}
    />
  );
}
