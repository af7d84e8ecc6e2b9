import type { ImageSourcePropType } from 'react-native';
import bakingTin from './drawings/baking-tin.webp';
import condimentJar from './drawings/condiment-jar.webp';
import flour from './drawings/flour.webp';
import mushroom from './drawings/mushroom.webp';
import oilBottle from './drawings/oil-bottle.webp';
import redPepper from './drawings/red-pepper.webp';
import sauceBottle from './drawings/sauce-bottle.webp';
import spiceJar from './drawings/spice-jar.webp';
import sugar from './drawings/sugar.webp';
import yogurt from './drawings/yogurt.webp';

/** Icons for foods that no emoji depicts. `npm run icons:food` renders them from their SVG files. */
export const DRAWING_IMAGES = {
  bakingTin,
  condimentJar,
  flour,
  mushroom,
  oilBottle,
  redPepper,
  sauceBottle,
  spiceJar,
  sugar,
  yogurt,
} satisfies Record<string, ImageSourcePropType>;
