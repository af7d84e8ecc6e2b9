import { useAdapters } from '../contexts/AdaptersContext';
import { showToast } from '../stores/toastStore';

/** Returns a function that opens the share sheet with `text`, or shows a toast if it fails to open. */
export function useShareText(): (text: string) => void {
  const { share } = useAdapters();
  return (text) => {
    share.shareText(text).catch(() => showToast({ message: "Couldn't open sharing. Try again" }));
  };
}
