import { Row, RowGroup, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<RowProps, 'icon' | 'tone' | 'isDestructive' | 'isDisabled'> {
  label: string;
  description?: string;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'height'> {
  actions: readonly SheetAction[];
}

/** A menu that calls `onClose` and then the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <Row
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
