import type { ImageSourcePropType } from 'react-native';
import almonds from './drawings/almonds.webp';
import asparagus from './drawings/asparagus.webp';
import bakingTin from './drawings/baking-tin.webp';
import beet from './drawings/beet.webp';
import cauliflower from './drawings/cauliflower.webp';
import cereal from './drawings/cereal.webp';
import condimentJar from './drawings/condiment-jar.webp';
import dip from './drawings/dip.webp';
import flour from './drawings/flour.webp';
import greenOnion from './drawings/green-onion.webp';
import jamJar from './drawings/jam-jar.webp';
import lime from './drawings/lime.webp';
import mushroom from './drawings/mushroom.webp';
import oilBottle from './drawings/oil-bottle.webp';
import pumpkin from './drawings/pumpkin.webp';
import radish from './drawings/radish.webp';
import raspberry from './drawings/raspberry.webp';
import redPepper from './drawings/red-pepper.webp';
import sauceBottle from './drawings/sauce-bottle.webp';
import sausage from './drawings/sausage.webp';
import seeds from './drawings/seeds.webp';
import spiceJar from './drawings/spice-jar.webp';
import squash from './drawings/squash.webp';
import sugar from './drawings/sugar.webp';
import tofu from './drawings/tofu.webp';
import yogurt from './drawings/yogurt.webp';

/** Icons for foods that no emoji depicts. `npm run icons:food` renders them from their SVG files. */
export const DRAWING_IMAGES = {
  almonds,
  asparagus,
  bakingTin,
  beet,
  cauliflower,
  cereal,
  condimentJar,
  dip,
  flour,
  greenOnion,
  jamJar,
  lime,
  mushroom,
  oilBottle,
  pumpkin,
  radish,
  raspberry,
  redPepper,
  sauceBottle,
  sausage,
  seeds,
  spiceJar,
  squash,
  sugar,
  tofu,
  yogurt,
} satisfies Record<string, ImageSourcePropType>;
