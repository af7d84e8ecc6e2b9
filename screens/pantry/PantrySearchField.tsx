import { startTransition, useState } from 'react';
import { SearchField } from '../../components';
import { cleanName, LIMITS } from '../../domain';

/** Holds the typed text itself, so that a keystroke paints at once and the list renders once, in the background. */
export function PantrySearchField({ onChangeQuery }: { onChangeQuery: (query: string) => void }) {
  const [text, setText] = useState('');

  function handleChangeText(nextText: string) {
    setText(nextText);
    startTransition(() => onChangeQuery(cleanName(nextText)));
  }

  return (
    <SearchField
      placeholder="Search your pantry"
      value={text}
      onChangeText={handleChangeText}
      maxLength={LIMITS.nameLength}
      className="mx-5"
    />
  );
}
