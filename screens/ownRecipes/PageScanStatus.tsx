import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Image, View } from 'react-native';
import { EmptyState, Spinner } from '../../components';
import { getErrorMessage } from '../../services/api/errorMessages';
import { SHADOWS } from '../../theme';
import type { PageScan } from './usePageScan';

const PHOTO_STYLE = { width: 156, height: 208, borderRadius: 14 };

function PagePreview({ uri }: { uri: string }) {
  return (
    <View className="mb-2 items-center">
      <View className="rounded-card bg-surface p-1.5" style={SHADOWS.card}>
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={PHOTO_STYLE} />
      </View>
      <View className="-mt-6 rounded-full border-4 border-background bg-primary-subtle p-3">
        <Spinner color="primary" label="Reading the page" />
      </View>
    </View>
  );
}

interface PageScanStatusProps {
  scan: PageScan;
  onRetake: () => void;
  onCancel: () => void;
}

export function PageScanStatus({ scan, onRetake, onCancel }: PageScanStatusProps) {
  if (scan.status === 'reading') {
    return (
      <EmptyState
        picture={<PagePreview uri={scan.photoUri} />}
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
