import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ title = "Couldn't load this", onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message="Check your connection and try again."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
