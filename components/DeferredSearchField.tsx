import { startTransition, useState, type ComponentProps } from 'react';
import { cleanName, LIMITS } from '../domain';
import { SearchField } from './SearchField';

interface DeferredSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** Called in a transition, with the text's white space trimmed and collapsed. */
  onChangeQuery: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke paints at once and the results render in the background. */
export function DeferredSearchField({ onChangeQuery, ...fieldProps }: DeferredSearchFieldProps) {
  const [text, setText] = useState('');

  function handleChangeText(nextText: string) {
    setText(nextText);
    startTransition(() => onChangeQuery(cleanName(nextText)));
  }

  return (
    <SearchField maxLength={LIMITS.nameLength} {...fieldProps} value={text} onChangeText={handleChangeText} />
  );
}
