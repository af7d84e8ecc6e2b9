import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RecipeCover } from './RecipeCover';

interface RecipeImageProps {
  uri: string | null;
  /** Selects the cover that shows when `uri` is null or fails to load. */
  seed: string;
  /** Sets the size and radius. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Rendered over the picture. */
  children?: ReactNode;
}

export function RecipeImage({ uri, seed, className, style, children }: RecipeImageProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)} style={style}>
      {uri === null || uri === failedUri ? (
        <RecipeCover seed={seed} />
      ) : (
        <Image
          key={uri}
          testID="recipe-image"
          aria-hidden
          source={{ uri }}
          resizeMode="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
