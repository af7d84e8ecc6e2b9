import type { LocalFile } from '../../adapters/files';
import { parseScannedPage } from '../../domain';
import { useCookbookPageReader } from '../../hooks/useCookbookPageReader';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import type { EditorDraft } from '../../stores/recipeDraftStore';
import { createDraftFromText } from './drafts';

export type PageScan =
  | { status: 'reading'; photoUri: string }
  | { status: 'unreadable' }
  | { status: 'failed'; error: unknown; canRetry: boolean };

/** Reads a photographed page into a draft. */
export function usePageScan(onRead: (draft: EditorDraft) => void) {
  const { mutateAsync: readText } = useCookbookPageReader();
  const { photo, result, error, canRetry, startUpload, retryUpload, resetUpload } = usePhotoUpload(
    async (file) => ({ draft: createDraftFromText(parseScannedPage(await readText(file))) }),
    ({ draft }) => {
      if (draft) onRead(draft);
    },
  );

  function getScan(): PageScan | null {
    if (error) return { status: 'failed', error, canRetry };
    if (result && !result.draft) return { status: 'unreadable' };
    return photo && { status: 'reading', photoUri: photo.uri };
  }

  return {
    scan: getScan(),
    readPage: (file: LocalFile) => startUpload(async () => file),
    retryScan: retryUpload,
    cancelScan: resetUpload,
  };
}
