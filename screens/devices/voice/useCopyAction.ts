import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useAnnouncement } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';

const CONFIRMATION_DURATION_MS = 2000;

/** The button itself confirms the copy, because a toast would be under the open sheet. */
export function useCopyAction(text: string) {
  const { clipboard } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  function copyText() {
    clipboard.setText(text);
    setIsCopied(true);
  }
  return { isCopied, icon: isCopied ? Check : Copy, copyText };
}
