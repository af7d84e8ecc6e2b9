import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import {
  ActionSheet,
  Card,
  Divider,
  Field,
  Icon,
  SectionHeader,
  Text,
  type SheetAction,
} from '../../components';
import { capitalizeName } from '../../domain';
import type { EditorLine } from '../../stores/recipeDraftStore';
import type { LineRowProps } from './LineRow';
import { getLineErrorKey, type RecipeFormErrors } from './recipeForm';
import { useLineEditor, type LineActions, type SetFormValues } from './useLineEditor';

const NOUNS = { ingredients: 'ingredient', steps: 'step' };

export interface LineListProps {
  lines: EditorLine[];
  errors: RecipeFormErrors;
  setValues: SetFormValues;
}

interface LineListContentProps {
  field: keyof typeof NOUNS;
  hint: string;
  renderRow: (props: LineRowProps) => ReactNode;
}

function listMenuActions(lines: EditorLine[], index: number, actions: LineActions): SheetAction[] {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  if (!line) return [];
  return [
    previous && {
      label: 'Move up',
      icon: ArrowUp,
      onPress: () => actions.swapLines(index - 1, [previous, line]),
    },
    next && { label: 'Move down', icon: ArrowDown, onPress: () => actions.swapLines(index, [line, next]) },
    previous && {
      label: 'Join with the one above',
      icon: Merge,
      onPress: () => actions.joinLines(index - 1, [previous, line]),
    },
    { label: 'Remove', icon: Trash2, isDestructive: true, onPress: () => actions.removeLine(line, index) },
  ].filter((action) => action !== undefined);
}

/** The editor's card of ingredient lines or steps. */
export function LineList({
  field,
  lines,
  errors,
  setValues,
  hint,
  renderRow,
}: LineListProps & LineListContentProps) {
  const { actions, autoFocusId } = useLineEditor(field, setValues);
  const [menuIndex, setMenuIndex] = useState(-1);
  const noun = NOUNS[field];

  const openMenu = useCallback((index: number) => {
    Keyboard.dismiss();
    setMenuIndex(index);
  }, []);

  function addLine() {
    const lastLine = lines.at(-1);
    if (lastLine?.text === '') actions.focusLine(lastLine.id);
    else actions.insertLine(lines.length);
  }

  return (
    <View className="mt-2 gap-3">
      <SectionHeader title={capitalizeName(field)} />
      <Field error={errors[field]} hint={hint}>
        <Card className="overflow-hidden">
          {lines.map((line, index) => (
            <Fragment key={line.id}>
              {renderRow({
                line,
                index,
                previousLineId: lines[index - 1]?.id,
                error: errors[getLineErrorKey(field, line.id)],
                hasAutoFocus: line.id === autoFocusId,
                actions,
                onOpenMenu: openMenu,
              })}
              <Divider className="mx-3.5" />
            </Fragment>
          ))}
          <Pressable
            role="button"
            onPress={addLine}
            className="min-h-13 flex-row items-center gap-2.5 px-3.5 py-2.5 active:bg-surface-muted"
          >
            <View className="min-w-7 items-center">
              <Icon icon={Plus} color="primary" />
            </View>
            <Text variant="bodyStrong" color="primary">
              Add {noun}
            </Text>
          </Pressable>
        </Card>
      </Field>
      <ActionSheet
        isOpen={menuIndex !== -1}
        onClose={() => setMenuIndex(-1)}
        title={`${capitalizeName(noun)} ${menuIndex + 1}`}
        subtitle={field === 'ingredients' ? lines[menuIndex]?.text : undefined}
        actions={listMenuActions(lines, menuIndex, actions)}
      />
    </View>
  );
}
