import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { ActionSheet, Sheet } from '../../components';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useListActions } from '../../hooks/useListActions';
import { CategoryOrderEditor } from './CategoryOrderEditor';
import { selectCheckedCount } from './listEntries';

interface ListMenuProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ListMenu({ isOpen, onClose }: ListMenuProps) {
  const { clearCheckedItems } = useListActions();
  const hasCheckedItems = useKitchenStore((state) => selectCheckedCount(state) > 0);
  const [isOrderOpen, setIsOrderOpen] = useState(false);

  const reorderAction = {
    label: 'Reorder categories',
    description: 'Match the way you walk through your store',
    icon: ArrowDownUp,
    onPress: () => setIsOrderOpen(true),
  };
  const clearAction = {
    label: 'Clear checked',
    description: "They won't be added to your pantry",
    icon: ListX,
    isDestructive: true,
    onPress: clearCheckedItems,
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title="List options"
        actions={hasCheckedItems ? [reorderAction, clearAction] : [reorderAction]}
      />
      <Sheet
        isOpen={isOrderOpen}
        onClose={() => setIsOrderOpen(false)}
        title="Reorder categories"
        subtitle="Everyone at home gets this order"
      >
        <CategoryOrderEditor />
      </Sheet>
    </>
  );
}
