import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { useKitchenStore } from '../hooks/useKitchenStore';
import { getMessageForCode } from '../services/api/errorMessages';
import { countWaitingMutations } from '../stores/kitchen/kitchenStore';
import { MAX_PINNED_FONT_SCALE } from '../theme';
import { Banner } from './Banner';

/** Shows that the device is offline or cannot store changes, and the oldest change that the server refused. */
export function SyncBanner() {
  const offlineWaitingCount = useKitchenStore((state) =>
    state.isOnline ? null : countWaitingMutations(state),
  );
  const refusal = useKitchenStore((state) => state.refusals[0]);
  const dismissRefusal = useKitchenStore((state) => state.dismissRefusal);
  const isStorageFailing = useKitchenStore((state) => state.isStorageFailing);
  if (offlineWaitingCount === null && !refusal && !isStorageFailing) return null;

  return (
    <View className="gap-2 px-5 pb-3">
      {offlineWaitingCount !== null && (
        <Banner
          icon={CloudOff}
          message={describeOfflineState(offlineWaitingCount)}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        />
      )}
      {isStorageFailing && (
        <Banner
          tone="warning"
          title="Couldn't save on this phone"
          message="Free up some storage. Unsent changes are lost if Sorrel closes."
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        />
      )}
      {refusal && (
        <Banner
          tone="danger"
          title={`${refusal.label} wasn't saved`}
          message={getMessageForCode(refusal.code)}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onDismiss={() => dismissRefusal(refusal.mutationId)}
        />
      )}
    </View>
  );
}

// One line in both cases, so that rows do not move when the first change is queued.
function describeOfflineState(waitingCount: number): string {
  return waitingCount === 0 ? 'Offline' : `Offline · ${pluralize('change', waitingCount, true)} waiting`;
}
