import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { Button, Sheet, TextField } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { LIMITS, parseRecipeText } from '../../domain';
import type { EditorDraft } from '../../stores/recipeDraftStore';
import { createDraftFromText } from './drafts';

const MAX_TEXT_LENGTH = 50_000;
const FIELD_STYLE = { height: 190 };

interface PasteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onParse: (draft: EditorDraft) => void;
}

export function PasteSheet({ isOpen, onClose, onParse }: PasteSheetProps) {
  const { clipboard } = useAdapters();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  async function pasteFromClipboard() {
    const clipboardText = await clipboard.getText();
    if (clipboardText.trim() === '') setError('Your clipboard is empty. Copy a recipe first');
    else changeText(clipboardText);
  }

  function parseText() {
    if (/^https?:\/\/\S+$/i.test(text.trim())) {
      return setError("That's a link. Open the page, then copy the recipe's text");
    }
    if (text.length > MAX_TEXT_LENGTH) return setError("That's too much text. Copy just one recipe");
    const draft = createDraftFromText(parseRecipeText(text));
    if (!draft) return setError('We found no ingredients or steps. Put each ingredient on its own line');
    const { ingredients, steps } = draft.values;
    if (ingredients.length > LIMITS.recipeIngredients || steps.length > LIMITS.recipeSteps) {
      return setError(
        `A recipe can have up to ${LIMITS.recipeIngredients} ingredients and ${LIMITS.recipeSteps} steps`,
      );
    }
    onParse(draft);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Paste a recipe"
      subtitle="We'll sort it out for you to check"
    >
      <TextField
        label="Recipe text"
        isLabelHidden
        placeholder="The title, ingredients and steps, all in one go"
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        error={error}
        style={FIELD_STYLE}
      />
      {text.trim() === '' ? (
        <Button icon={ClipboardPaste} label="Paste from clipboard" onPress={pasteFromClipboard} />
      ) : (
        <Button label="Review recipe" onPress={parseText} />
      )}
    </Sheet>
  );
}
