import Share from 'lucide-react-native/icons/share';
import pluralize from 'pluralize';
import { Dialog, formatFileSize, Row, Spinner } from '../../components';
import { useDataExport } from '../../hooks/useDataExport';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { countWaitingMutations } from '../../stores/kitchen/kitchenStore';

function describeFailure(isOnline: boolean, waitingCount: number): string {
  if (waitingCount > 0) {
    return `${pluralize('change', waitingCount, true)} on this phone would be missing from the export. Get back online, let Sorrel sync, then try again.`;
  }
  return isOnline
    ? "The download didn't finish. Check your connection and free space, then try again."
    : "You're offline. Connect to the internet and try again.";
}

export function ExportRow() {
  const { mutate, reset, isPending, isError, downloadedBytes } = useDataExport();
  const isOnline = useKitchenStore((state) => state.isOnline);
  const waitingCount = useKitchenStore((state) => (isError ? countWaitingMutations(state) : 0));
  const progress =
    downloadedBytes > 0 ? `Downloading… ${formatFileSize(downloadedBytes)}` : 'Packing your data…';

  return (
    <>
      <Row
        icon={Share}
        tone="success"
        title="Export my data"
        subtitle={isPending ? progress : 'Pantry, list, plan, recipes and photos'}
        trailing={isPending ? <Spinner label="Exporting" /> : undefined}
        onPress={isPending ? undefined : mutate}
      />
      <Dialog
        isOpen={isError}
        onClose={reset}
        title="Couldn't export"
        message={describeFailure(isOnline, waitingCount)}
        confirmLabel="Try again"
        onConfirm={() => mutate()}
        cancelLabel="Not now"
      />
    </>
  );
}
