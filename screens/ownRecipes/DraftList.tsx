import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import pluralize from 'pluralize';
import { Row, RowGroup } from '../../components';
import type { EditorDraft, EditorLine } from '../../stores/recipeDraftStore';

function describeDraft({ baseVersion, values }: EditorDraft): string {
  if (baseVersion !== null) return 'Unsaved changes';
  const formatCount = (noun: string, lines: EditorLine[]) =>
    pluralize(noun, lines.filter(({ text }) => text.trim() !== '').length, true);
  return `${formatCount('ingredient', values.ingredients)} · ${formatCount('step', values.steps)}`;
}

interface DraftListProps {
  drafts: EditorDraft[];
  onOpen: (draft: EditorDraft) => void;
}

export function DraftList({ drafts, onOpen }: DraftListProps) {
  return (
    <RowGroup title="Continue a draft" className="px-5 pb-6 pt-2">
      {drafts.map((draft) => (
        <Row
          key={draft.recipeId}
          title={draft.values.title.trim() || 'Untitled recipe'}
          subtitle={describeDraft(draft)}
          icon={FilePenLine}
          tone="warning"
          onPress={() => onOpen(draft)}
        />
      ))}
    </RowGroup>
  );
}
