import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../components';

export function AddRecipeButton() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton variant="primary" icon={Plus} label="Add a recipe" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a recipe"
        actions={[
          {
            label: 'New recipe',
            description: 'Type it, paste it or photograph a page',
            icon: PencilLine,
            tone: 'primary',
            onPress: () => navigation.navigate('RecipeEditor'),
          },
          {
            label: 'Import recipes',
            description: 'From Paprika or a recipe file',
            icon: FileDown,
            tone: 'info',
            onPress: () => navigation.navigate('ImportRecipes'),
          },
        ]}
      />
    </>
  );
}
