import type { ImageSourcePropType } from 'react-native';
import aubergine from '@lobehub/fluent-emoji-3d/assets/1f346.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import bellPepper from '@lobehub/fluent-emoji-3d/assets/1fad1.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import bowlWithSpoon from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import cannedFood from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import cheeseWedge from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import cherries from '@lobehub/fluent-emoji-3d/assets/1f352.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import cucumber from '@lobehub/fluent-emoji-3d/assets/1f952.webp';
import cupWithStraw from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import custard from '@lobehub/fluent-emoji-3d/assets/1f36e.webp';
import cutOfMeat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import earOfMaize from '@lobehub/fluent-emoji-3d/assets/1f33d.webp';
import earOfRice from '@lobehub/fluent-emoji-3d/assets/1f33e.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import garlic from '@lobehub/fluent-emoji-3d/assets/1f9c4.webp';
import gingerRoot from '@lobehub/fluent-emoji-3d/assets/1fada.webp';
import glassOfMilk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import grapes from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import greenApple from '@lobehub/fluent-emoji-3d/assets/1f34f.webp';
import greenSalad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import hotPepper from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import iceCube from '@lobehub/fluent-emoji-3d/assets/1f9ca.webp';
import jackOLantern from '@lobehub/fluent-emoji-3d/assets/1f383.webp';
import jar from '@lobehub/fluent-emoji-3d/assets/1fad9.webp';
import kiwifruit from '@lobehub/fluent-emoji-3d/assets/1f95d.webp';
import leafyGreen from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import mango from '@lobehub/fluent-emoji-3d/assets/1f96d.webp';
import melon from '@lobehub/fluent-emoji-3d/assets/1f348.webp';
import mushroom from '@lobehub/fluent-emoji-3d/assets/1f344.webp';
import onion from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import peaPod from '@lobehub/fluent-emoji-3d/assets/1fadb.webp';
import peach from '@lobehub/fluent-emoji-3d/assets/1f351.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pineapple from '@lobehub/fluent-emoji-3d/assets/1f34d.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import redApple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import roastedSweetPotato from '@lobehub/fluent-emoji-3d/assets/1f360.webp';
import saltShaker from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import shoppingTrolley from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import sponge from '@lobehub/fluent-emoji-3d/assets/1f9fd.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import tangerine from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import watermelon from '@lobehub/fluent-emoji-3d/assets/1f349.webp';

/** Microsoft Fluent Emoji (MIT) by emoji. Only the files imported here enter the bundle. */
export const EMOJI_IMAGES = {
  '🍆': aubergine,
  '🥑': avocado,
  '🍌': banana,
  '🫘': beans,
  '🫑': bellPepper,
  '🫐': blueberries,
  '🥣': bowlWithSpoon,
  '🍞': bread,
  '🥦': broccoli,
  '🧈': butter,
  '🥫': cannedFood,
  '🥕': carrot,
  '🧀': cheeseWedge,
  '🍒': cherries,
  '🥥': coconut,
  '🥒': cucumber,
  '🥤': cupWithStraw,
  '🍮': custard,
  '🥩': cutOfMeat,
  '🌽': earOfMaize,
  '🌾': earOfRice,
  '🥚': egg,
  '🐟': fish,
  '🧄': garlic,
  '🫚': gingerRoot,
  '🥛': glassOfMilk,
  '🍇': grapes,
  '🍏': greenApple,
  '🥗': greenSalad,
  '🌿': herb,
  '🌶️': hotPepper,
  '🧊': iceCube,
  '🎃': jackOLantern,
  '🫙': jar,
  '🥝': kiwifruit,
  '🥬': leafyGreen,
  '🍋': lemon,
  '🥭': mango,
  '🍈': melon,
  '🍄': mushroom,
  '🧅': onion,
  '🫛': peaPod,
  '🍑': peach,
  '🍐': pear,
  '🍍': pineapple,
  '🍿': popcorn,
  '🥔': potato,
  '🍎': redApple,
  '🍠': roastedSweetPotato,
  '🧂': saltShaker,
  '🌱': seedling,
  '🛒': shoppingTrolley,
  '🧽': sponge,
  '🍓': strawberry,
  '🍊': tangerine,
  '🍅': tomato,
  '🍉': watermelon,
} satisfies Record<string, ImageSourcePropType>;
