import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { waitUntilSynced } from '../services/sync/waitUntilSynced';

const FILE_NAME = 'sorrel-export.zip';
/** Android's share sheet resolves when an app is chosen, which is before that app has read the file. */
const REMOVAL_DELAY_MS = 5 * 60_000;

/** Downloads the household's archive, once the queued changes are in it, and opens the share sheet. */
export function useDataExport() {
  const { apiUrl, sessionStore } = useServices();
  const { kitchenStore } = useHouseholdServices();
  const { files, share } = useAdapters();
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const temporaryFileRef = useRef<{ file: LocalFile; timer: ReturnType<typeof setTimeout> }>(null);

  const removeTemporaryFile = useCallback(async () => {
    if (!temporaryFileRef.current) return;
    const { file, timer } = temporaryFileRef.current;
    temporaryFileRef.current = null;
    clearTimeout(timer);
    await files.remove(file);
  }, [files]);

  useEffect(() => () => void removeTemporaryFile(), [removeTemporaryFile]);

  const dataExport = useMutation({
    async mutationFn() {
      setDownloadedBytes(0);
      await removeTemporaryFile();
      await waitUntilSynced(kitchenStore);
      const file = await files.download({
        url: `${apiUrl}/export`,
        headers: { Authorization: `Bearer ${sessionStore.getState().token}` },
        fileName: FILE_NAME,
        onProgress: setDownloadedBytes,
      });
      try {
        await share.shareFile(file);
      } finally {
        temporaryFileRef.current = { file, timer: setTimeout(removeTemporaryFile, REMOVAL_DELAY_MS) };
      }
    },
  });

  return { ...dataExport, downloadedBytes };
}
