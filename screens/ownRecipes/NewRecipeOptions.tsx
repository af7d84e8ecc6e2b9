import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Row, RowGroup, StackScreen, useBottomInset } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { DraftList } from './DraftList';
import { createEmptyDraft } from './drafts';
import { PageScanStatus } from './PageScanStatus';
import { PasteSheet } from './PasteSheet';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { OpenedDraft } from './RecipeEditor';
import { usePageScan } from './usePageScan';

/** The three ways to start a recipe, and the drafts to continue. */
export function NewRecipeOptions({ onOpenDraft }: { onOpenDraft: (openedDraft: OpenedDraft) => void }) {
  const bottomInset = useBottomInset();
  const drafts = useStore(useHouseholdServices().recipeDraftStore, (state) => state.drafts);
  const [openSheet, setOpenSheet] = useState<'paste' | 'photo' | null>(null);
  const { scan, readPage, retryScan, cancelScan } = usePageScan((draft) =>
    onOpenDraft({ draft, origin: 'photographed' }),
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <StackScreen title="New recipe">
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + 20 }}>
        {scan ? (
          <PageScanStatus
            scan={scan}
            onRetry={retryScan}
            onRetake={() => setOpenSheet('photo')}
            onCancel={cancelScan}
          />
        ) : (
          <>
            {drafts.length > 0 ? (
              <DraftList drafts={drafts} onOpen={(draft) => onOpenDraft({ draft, origin: 'restored' })} />
            ) : (
              <EmptyState
                foods={['pie', 'lemon', 'basil']}
                title="Add a family recipe"
                message="Everyone at home can plan it, shop for it and cook it."
                className="mb-3"
              />
            )}
            <RowGroup title={drafts.length > 0 ? 'Start a new one' : undefined} className="px-5">
              <Row
                title="Paste a recipe"
                subtitle="From a website or a note"
                icon={ClipboardPaste}
                tone="primary"
                onPress={() => setOpenSheet('paste')}
              />
              <Row
                title="Photograph a page"
                subtitle="From a cookbook"
                icon={Camera}
                tone="info"
                onPress={() => setOpenSheet('photo')}
              />
              <Row
                title="Type it in"
                subtitle="Start with a blank page"
                icon={PencilLine}
                tone="success"
                onPress={() => onOpenDraft({ draft: createEmptyDraft() })}
              />
            </RowGroup>
          </>
        )}
      </ScrollView>
      <PasteSheet
        isOpen={openSheet === 'paste'}
        onClose={closeSheet}
        onParse={(draft) => onOpenDraft({ draft, origin: 'pasted' })}
      />
      <PhotoSourceSheet
        isOpen={openSheet === 'photo'}
        onClose={closeSheet}
        title="Photograph a page"
        subtitle="One printed recipe, flat and well lit"
        offlineMessage="Reading a page needs a connection. You can still paste or type the recipe."
        onPick={readPage}
      />
    </StackScreen>
  );
}
