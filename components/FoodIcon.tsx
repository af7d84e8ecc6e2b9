import { memo } from 'react';
import { Image, View } from 'react-native';
import { getFoodIcon } from '../assets/foodIcons';
import type { Category } from '../domain';
import { Deferred } from './Deferred';

interface FoodIconProps {
  name: string;
  /** Selects the icon when the catalog does not know `name`. */
  category?: Category;
  size?: number;
}

export const FoodIcon = memo(function FoodIcon({ name, category = 'other', size = 22 }: FoodIconProps) {
  return (
    <Image
      aria-hidden
      source={getFoodIcon(name, category)}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
});

/** The tile and the text beside it paint first, and the icon follows. */
export function FoodTile({ size = 44, ...iconProps }: FoodIconProps) {
  return (
    <View
      className="items-center justify-center bg-surface-muted"
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Deferred key={iconProps.name}>
        <FoodIcon {...iconProps} size={Math.round(size * 0.64)} />
      </Deferred>
    </View>
  );
}
