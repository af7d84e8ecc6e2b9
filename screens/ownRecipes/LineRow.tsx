import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';
import { Field, IconButton } from '../../components';
import type { EditorLine } from '../../stores/recipeDraftStore';
import { useColors, useScheme } from '../../theme';
import type { LineActions } from './useLineEditor';

export interface LineRowProps {
  line: EditorLine;
  index: number;
  previousLineId: string | undefined;
  error: string | undefined;
  hasAutoFocus: boolean;
  actions: LineActions;
  onOpenMenu: (index: number) => void;
}

interface LineContentProps extends Pick<TextInputProps, 'placeholder' | 'autoCapitalize'> {
  /** Names the input, followed by its position: "Step 2". */
  noun: string;
  leading: ReactNode;
  /** How the text was understood. */
  children: ReactNode;
}

/** One editable ingredient line or step. Return starts the next one, and Backspace removes an empty one. */
export function LineRow({
  line,
  index,
  previousLineId,
  error,
  hasAutoFocus,
  actions,
  onOpenMenu,
  noun,
  leading,
  children,
  ...inputProps
}: LineRowProps & LineContentProps) {
  const colors = useColors();
  const scheme = useScheme();
  const label = `${noun} ${index + 1}`;

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== 'Backspace' || line.text !== '' || previousLineId === undefined) return;
    event.preventDefault();
    actions.focusLine(previousLineId);
    actions.removeLine(line, index);
  }

  return (
    <View className="flex-row items-start gap-2.5 py-1 pl-3.5">
      <View className="min-h-11 min-w-7 items-center justify-center">{leading}</View>
      <Field error={error} className="flex-1">
        <View>
          <TextInput
            {...inputProps}
            ref={(input) => actions.registerInput(line.id, input)}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error}
            multiline
            scrollEnabled={false}
            autoFocus={hasAutoFocus}
            value={line.text}
            onChangeText={(text) => actions.changeText(line, index, text)}
            onKeyPress={handleKeyPress}
            placeholderTextColor={colors['foreground-muted']}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            className="min-h-11 px-0 py-[11px] font-sans text-input text-foreground"
          />
          {children}
        </View>
      </Field>
      <IconButton
        variant="ghost"
        icon={EllipsisVertical}
        label={`Options for ${label.toLowerCase()}`}
        onPress={() => onOpenMenu(index)}
      />
    </View>
  );
}
