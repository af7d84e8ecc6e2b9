import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import FileUp from 'lucide-react-native/icons/file-up';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView } from 'react-native';
import { Banner, Button, EmptyState, formatFileSize, Row, RowGroup, StackScreen } from '../../../components';
import { LIMITS } from '../../../domain';
import { useKitchenStore } from '../../../hooks/useKitchenStore';
import type { RecipeImport } from '../../../hooks/useLatestImportQuery';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { getResultsHeadline } from './resultLabels';

const FOOTNOTE = `Up to ${LIMITS.ownRecipes.toLocaleString('en-US')} recipes and ${formatFileSize(LIMITS.importUnpackedBytes)} a file. Recipes you already imported are skipped.`;

interface ImportIntroductionProps {
  failedUpload: { fileName: string; error: unknown } | null;
  lastImport: RecipeImport | null;
  onOpenImport(importId: string): void;
  isPicking: boolean;
  onChooseFile(): void;
}

export function ImportIntroduction({
  failedUpload,
  lastImport,
  onOpenImport,
  isPicking,
  onChooseFile,
}: ImportIntroductionProps) {
  const isOnline = useKitchenStore((state) => state.isOnline);

  const footer = (
    <>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You're offline. Reconnect to import recipes."
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        />
      )}
      {isOnline && failedUpload && (
        <Banner
          tone="danger"
          title={`Couldn't import ${failedUpload.fileName}`}
          message={getErrorMessage(failedUpload.error)}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        />
      )}
      <Button
        label="Choose a file"
        icon={FileUp}
        isDisabled={!isOnline}
        isLoading={isPicking}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <StackScreen title="Import recipes" footer={footer}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-5 px-5 pb-4">
        {lastImport ? (
          <RowGroup className="pt-1">
            <Row
              icon={ListChecks}
              tone="success"
              title="Last import"
              subtitle={getResultsHeadline(lastImport.results)}
              onPress={() => onOpenImport(lastImport.id)}
            />
          </RowGroup>
        ) : (
          <EmptyState
            title="Bring your recipes along"
            message="They'll match your pantry and join your plans, photos and all."
            foods={['pancakes', 'croissant', 'pie']}
            className="-mx-5 -mb-2 -mt-3"
          />
        )}
        <RowGroup title="Where to get a file" footnote={FOOTNOTE}>
          <Row
            icon={NotebookText}
            title="Paprika"
            subtitle="Settings, Export Recipes, then Paprika Recipe Format"
          />
          <Row
            icon={Cloud}
            tone="info"
            title="Nextcloud Cookbook"
            subtitle="Download your Recipes folder as a zip"
          />
          <Row
            icon={Leaf}
            tone="success"
            title="Another Sorrel household"
            subtitle="More, then Export my data"
          />
          <Row
            icon={BookOpen}
            tone="warning"
            title="Other recipe apps"
            subtitle="Export as schema.org JSON"
          />
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}
