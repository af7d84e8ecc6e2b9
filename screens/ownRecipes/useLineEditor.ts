import type { FormikHelpers } from 'formik';
import { useMemo, useState } from 'react';
import type { TextInput } from 'react-native';
import { removeListMarker, splitLines } from '../../domain';
import type { EditorLine, RecipeFormValues } from '../../stores/recipeDraftStore';
import { showToast } from '../../stores/toastStore';
import { createLine } from './drafts';

export type SetFormValues = FormikHelpers<RecipeFormValues>['setValues'];
export type LineActions = ReturnType<typeof useLineEditor>['actions'];

/** Returns stable actions on the ingredient lines or the steps. `autoFocusId` names the line just added. */
export function useLineEditor(field: 'ingredients' | 'steps', setValues: SetFormValues) {
  const [autoFocusId, setAutoFocusId] = useState<string>();
  const [inputsById] = useState(() => new Map<string, TextInput>());

  const actions = useMemo(() => {
    function updateLines(getLines: (lines: EditorLine[]) => EditorLine[]) {
      void setValues((values) => ({ ...values, [field]: getLines(values[field]) }));
    }

    function replaceLines(startIndex: number, count: number, newLines: EditorLine[]) {
      updateLines((lines) => [
        ...lines.slice(0, startIndex),
        ...newLines,
        ...lines.slice(startIndex + count),
      ]);
    }

    return {
      registerInput(lineId: string, input: TextInput | null) {
        if (input) inputsById.set(lineId, input);
        else inputsById.delete(lineId);
      },

      focusLine: (lineId: string) => inputsById.get(lineId)?.focus(),

      insertLine(index: number) {
        const line = createLine();
        setAutoFocusId(line.id);
        replaceLines(index, 0, [line]);
      },

      /** A line break, typed or pasted, splits the line. */
      changeText(line: EditorLine, index: number, text: string) {
        const [firstText = '', ...otherTexts] = splitLines(text).map(removeListMarker);
        if (otherTexts.length === 0) return replaceLines(index, 1, [{ ...line, text }]);
        const addedLines = otherTexts
          .filter((otherText, otherIndex) => otherText !== '' || otherIndex === otherTexts.length - 1)
          .map(createLine);
        setAutoFocusId(addedLines.at(-1)?.id);
        // A break before the first character moves the line down, with its stored data.
        const baseIndex = firstText === '' ? null : line.baseIndex;
        replaceLines(index, 1, [
          { ...line, text: firstText, baseIndex },
          ...addedLines.map((added) => (added.text === line.text ? { ...line, id: added.id } : added)),
        ]);
      },

      swapLines: (firstIndex: number, [first, second]: [EditorLine, EditorLine]) =>
        replaceLines(firstIndex, 2, [second, first]),

      joinLines: (firstIndex: number, [first, second]: [EditorLine, EditorLine]) =>
        replaceLines(firstIndex, 2, [{ ...first, text: `${first.text} ${second.text}`.trim() }]),

      removeLine(line: EditorLine, index: number) {
        replaceLines(index, 1, []);
        if (line.text === '') return;
        showToast({
          message: field === 'steps' ? 'Step removed' : 'Ingredient removed',
          action: { label: 'Undo', onPress: () => replaceLines(index, 0, [line]) },
        });
      },
    };
  }, [field, inputsById, setValues]);

  return { actions, autoFocusId };
}
