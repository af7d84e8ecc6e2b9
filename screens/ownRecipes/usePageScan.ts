import { useRef, useState } from 'react';
import type { LocalFile } from '../../adapters/files';
import { useAdapters } from '../../contexts/AdaptersContext';
import { parseScannedPage } from '../../domain';
import { useCookbookPageReader } from '../../hooks/useCookbookPageReader';
import type { EditorDraft } from '../../stores/recipeDraftStore';
import { createDraftFromText } from './drafts';

export type PageScan =
  { status: 'reading'; photoUri: string } | { status: 'unreadable' } | { status: 'failed'; error: unknown };

/** Reads a photographed page into a draft, and removes the photo whatever the outcome. */
export function usePageScan(onRead: (draft: EditorDraft) => void) {
  const { files } = useAdapters();
  const { mutateAsync: readText } = useCookbookPageReader();
  const [scan, setScan] = useState<PageScan | null>(null);
  /** Changes on every start and cancellation, so that a late response is ignored. */
  const scanIdRef = useRef(0);

  async function readPage(file: LocalFile) {
    const scanId = ++scanIdRef.current;
    setScan({ status: 'reading', photoUri: file.uri });
    try {
      const draft = createDraftFromText(parseScannedPage(await readText(file)));
      if (scanId !== scanIdRef.current) return;
      if (draft) onRead(draft);
      else setScan({ status: 'unreadable' });
    } catch (error) {
      if (scanId === scanIdRef.current) setScan({ status: 'failed', error });
    } finally {
      await files.remove(file);
    }
  }

  function cancelScan() {
    scanIdRef.current++;
    setScan(null);
  }

  return { scan, readPage, cancelScan };
}
