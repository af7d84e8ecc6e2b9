import { useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useImportUpload } from '../../hooks/useImportUpload';
import { useLatestImportQuery } from '../../hooks/useLatestImportQuery';
import { showToast } from '../../stores/toastStore';
import { ImportIntroduction } from './import/ImportIntroduction';
import { ImportProgress, UploadProgress } from './import/ImportProgress';
import { ImportResults } from './import/ImportResults';

export function ImportRecipesScreen() {
  const { files } = useAdapters();
  const upload = useImportUpload();
  const { data: latestImport = null } = useLatestImportQuery();
  const [openImportId, setOpenImportId] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  // A running import opens by itself, and stays open when it ends.
  if (latestImport?.status === 'running' && latestImport.id !== openImportId)
    setOpenImportId(latestImport.id);

  async function chooseFile() {
    setIsPicking(true);
    try {
      const file = await files.pickDocument();
      if (!file) return;
      setOpenImportId(null);
      upload.mutate(file);
    } catch {
      showToast({ message: "Couldn't open that file. Save it to this phone and try again" });
    } finally {
      setIsPicking(false);
    }
  }

  if (upload.isPending) return <UploadProgress file={upload.variables} onCancel={upload.cancel} />;
  if (latestImport?.status === 'running') return <ImportProgress recipeImport={latestImport} />;
  if (latestImport && latestImport.id === openImportId) {
    return <ImportResults recipeImport={latestImport} isPicking={isPicking} onChooseFile={chooseFile} />;
  }
  return (
    <ImportIntroduction
      failedUpload={upload.isError ? { fileName: upload.variables.name, error: upload.error } : null}
      lastImport={latestImport}
      onOpenImport={setOpenImportId}
      isPicking={isPicking}
      onChooseFile={chooseFile}
    />
  );
}
