import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import type { Recipe } from '../domain';
import { useKitchenStore } from '../hooks/useKitchenStore';
import { useSession } from '../hooks/useSession';
import { RecipeImage } from './RecipeImage';

type PictureSize = 'full' | 'thumbnail';

interface RecipePictureProps extends Omit<ComponentProps<typeof RecipeImage>, 'uri' | 'seed' | 'isOnline'> {
  recipe: Pick<Recipe, 'id' | 'imageUrl' | 'thumbnailUrl'>;
  size: PictureSize;
}

/** Shows the household's photo of `recipe`, otherwise its illustration, otherwise a designed cover. */
export function RecipePicture({ recipe, size, children, ...imageProps }: RecipePictureProps) {
  const { apiUrl } = useServices();
  const photoId = useKitchenStore(({ kitchen }) => kitchen.recipePhotos.get(recipe.id)?.photoId);
  const isOnline = useKitchenStore((state) => state.isOnline);
  const path = size === 'full' ? recipe.imageUrl : recipe.thumbnailUrl;

  // The photo covers the illustration or cover, which therefore shows while it loads and if it fails.
  return (
    <RecipeImage uri={path && apiUrl + path} seed={recipe.id} isOnline={isOnline} {...imageProps}>
      {photoId && (
        <HouseholdPhoto key={photoId} uri={`${apiUrl}/photos/${photoId}/${size}`} isOnline={isOnline} />
      )}
      {children}
    </RecipeImage>
  );
}

function HouseholdPhoto({ uri, isOnline }: { uri: string; isOnline: boolean }) {
  const { AuthorizedImage } = useAdapters();
  const token = useSession((session) => session.token);
  const [hasFailed, setHasFailed] = useState(false);

  // A photo that failed is mounted again, and so requested again, when the connection returns.
  return (
    token && (
      <AuthorizedImage
        key={hasFailed && !isOnline ? 'waiting' : 'loading'}
        testID="recipe-photo"
        aria-hidden
        uri={uri}
        token={token}
        resizeMode="cover"
        onError={() => setHasFailed(true)}
        onLoad={() => setHasFailed(false)}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
