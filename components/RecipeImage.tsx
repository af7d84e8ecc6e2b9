import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Deferred } from './Deferred';
import { RecipeCover } from './RecipeCover';

interface RecipeImageProps {
  uri: string | null;
  /** Selects the cover that shows when `uri` is null or fails to load. */
  seed: string;
  /** A picture that failed is requested again when the connection returns. */
  isOnline: boolean;
  /** Sets the size and radius. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Rendered over the picture. */
  children?: ReactNode;
}

export function RecipeImage({ uri, seed, isOnline, className, style, children }: RecipeImageProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailedUri(null);
  }

  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)} style={style}>
      {uri === null || uri === failedUri ? (
        <RecipeCover seed={seed} />
      ) : (
        // The key keeps a recycled row from showing its previous picture. The text around it paints first.
        <Deferred key={uri}>
          <Image
            testID="recipe-image"
            aria-hidden
            source={{ uri }}
            resizeMode="cover"
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        </Deferred>
      )}
      {children}
    </View>
  );
}
