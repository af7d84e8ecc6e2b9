import { Banner } from './Banner';
import { SkeletonRows } from './Skeleton';

interface RowGroupPlaceholderProps {
  /** Completes "Loading …" and "Couldn't load your …". */
  subject: string;
  rowCount: number;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The loading or error state of a `RowGroup` whose rows come from a request. */
export function RowGroupPlaceholder({ subject, rowCount, hasFailed, onRetry }: RowGroupPlaceholderProps) {
  if (!hasFailed) return <SkeletonRows rowCount={rowCount} label={`Loading ${subject}`} className="px-3.5" />;
  return (
    <Banner
      tone="danger"
      message={`Couldn't load your ${subject}`}
      action={{ label: 'Try again', onPress: onRetry }}
      className="py-2"
    />
  );
}
