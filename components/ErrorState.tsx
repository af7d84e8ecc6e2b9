import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
  className?: string;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
  className,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry, isLoading: isRetrying }}
      className={className}
    />
  );
}
