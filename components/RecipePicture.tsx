import type { ComponentProps } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Recipe } from '../domain';
import { RecipeImage } from './RecipeImage';

interface RecipePictureProps extends Omit<ComponentProps<typeof RecipeImage>, 'uri' | 'seed'> {
  recipe: Pick<Recipe, 'id' | 'imageUrl' | 'thumbnailUrl'>;
  size: 'full' | 'thumbnail';
}

/** Shows the picture of `recipe`, or a designed cover if it has none. */
export function RecipePicture({ recipe, size, ...imageProps }: RecipePictureProps) {
  const { apiUrl } = useServices();
  const path = size === 'full' ? recipe.imageUrl : recipe.thumbnailUrl;
  return <RecipeImage uri={path && apiUrl + path} seed={recipe.id} {...imageProps} />;
}
