import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import type { LocalFile } from '../../adapters/files';
import { ActionSheet, Dialog, IconButton, Spinner, type SheetAction } from '../../components';
import type { Recipe } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { isRetryableUploadError, usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useRecipePhotoUpload } from '../../hooks/useRecipePhotoUpload';
import { getErrorMessage } from '../../services/api/errorMessages';
import { hideToast, showToast } from '../../stores/toastStore';
import { DeleteRecipeDialog } from './DeleteRecipeDialog';
import { PhotoSourceSheet } from './PhotoSourceSheet';

type OverlayName = 'menu' | 'photoSource' | 'removePhoto' | 'delete';

/** The "more" button of Recipe Detail, with its menu and dialogs. */
export function RecipeMenu({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const mutate = useKitchenMutation();
  const { mutateAsync: savePhoto } = useRecipePhotoUpload();
  const hasPhoto = useKitchenStore((state) => state.kitchen.recipePhotos.has(recipe.id));
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  const getOverlayProps = (name: OverlayName) => ({
    isOpen: openOverlay === name,
    onClose: () => setOpenOverlay(null),
  });
  const isOwnRecipe = recipe.origin === 'household';
  const photoLabel = hasPhoto ? 'Change photo' : 'Add photo';

  async function uploadPhoto(file: LocalFile, signal: AbortSignal) {
    showToast({ message: 'Uploading your photo…' });
    try {
      await savePhoto({ recipeId: recipe.id, file });
      showToast({ message: 'Photo saved' });
    } catch (error) {
      // The upload outlives this screen, but the dialog that offers a retry does not.
      if (isRetryableUploadError(error) && !signal.aborted) hideToast();
      else showToast({ message: `Photo not saved. ${getErrorMessage(error)}` });
      throw error;
    }
  }
  const photoUpload = usePhotoUpload(uploadPhoto);

  function removePhoto() {
    setOpenOverlay(null);
    mutate({ collection: 'recipePhotos', operations: [{ type: 'delete', id: recipe.id }] });
  }

  const actions: (SheetAction | false)[] = [
    isOwnRecipe && {
      label: 'Edit',
      icon: Pencil,
      tone: 'primary',
      onPress: () => navigation.navigate('RecipeEditor', { recipeId: recipe.id }),
    },
    {
      label: 'Make a copy',
      description: 'Change it to suit your family',
      icon: Copy,
      tone: 'success',
      onPress: () => navigation.navigate('RecipeEditor', { copyFromId: recipe.id }),
    },
    { label: photoLabel, icon: Camera, tone: 'info', onPress: () => setOpenOverlay('photoSource') },
    hasPhoto && {
      label: 'Remove photo',
      icon: ImageOff,
      tone: 'neutral',
      onPress: () => setOpenOverlay('removePhoto'),
    },
    isOwnRecipe && {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  return (
    <>
      {photoUpload.isPending ? (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
          <Spinner color="primary" label="Uploading photo" />
        </View>
      ) : (
        <IconButton icon={Ellipsis} label="Recipe options" onPress={() => setOpenOverlay('menu')} />
      )}
      <ActionSheet
        {...getOverlayProps('menu')}
        title={recipe.title}
        actions={actions.filter((action) => action !== false)}
      />
      <PhotoSourceSheet
        {...getOverlayProps('photoSource')}
        title={photoLabel}
        subtitle="Only your household sees it"
        offlineMessage="Adding a photo needs a connection."
        onPick={(file) => photoUpload.startUpload(async () => file)}
      />
      <Dialog
        isOpen={photoUpload.canRetry}
        onClose={photoUpload.resetUpload}
        title="Photo not saved"
        message={getErrorMessage(photoUpload.error)}
        confirmLabel="Try again"
        cancelLabel="Discard photo"
        onConfirm={photoUpload.retryUpload}
      />
      <Dialog
        {...getOverlayProps('removePhoto')}
        title="Remove this photo?"
        message="It will be deleted for everyone at home, and the recipe gets its illustration back."
        confirmLabel="Remove photo"
        isDestructive
        onConfirm={removePhoto}
      />
      <DeleteRecipeDialog {...getOverlayProps('delete')} recipe={recipe} />
    </>
  );
}
