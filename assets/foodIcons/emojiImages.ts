import type { ImageSourcePropType } from 'react-native';
import adhesiveBandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import aubergine from '@lobehub/fluent-emoji-3d/assets/1f346.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import babyBottle from '@lobehub/fluent-emoji-3d/assets/1f37c.webp';
import bacon from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import bagel from '@lobehub/fluent-emoji-3d/assets/1f96f.webp';
import baguetteBread from '@lobehub/fluent-emoji-3d/assets/1f956.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import barOfSoap from '@lobehub/fluent-emoji-3d/assets/1f9fc.webp';
import basket from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import battery from '@lobehub/fluent-emoji-3d/assets/1f50b.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import beerMug from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import bellPepper from '@lobehub/fluent-emoji-3d/assets/1fad1.webp';
import bentoBox from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import beverageBox from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import birthdayCake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import blossom from '@lobehub/fluent-emoji-3d/assets/1f33c.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import bottleWithPoppingCork from '@lobehub/fluent-emoji-3d/assets/1f37e.webp';
import bouquet from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import candy from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import cannedFood from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import cat from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import cheeseWedge from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import cherries from '@lobehub/fluent-emoji-3d/assets/1f352.webp';
import chestnut from '@lobehub/fluent-emoji-3d/assets/1f330.webp';
import chocolateBar from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import clinkingGlasses from '@lobehub/fluent-emoji-3d/assets/1f942.webp';
import cocktailGlass from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import cookedRice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import crab from '@lobehub/fluent-emoji-3d/assets/1f980.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import cucumber from '@lobehub/fluent-emoji-3d/assets/1f952.webp';
import cupWithStraw from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import curryAndRice from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import custard from '@lobehub/fluent-emoji-3d/assets/1f36e.webp';
import cutOfMeat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import doughnut from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import droplet from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import earOfMaize from '@lobehub/fluent-emoji-3d/assets/1f33d.webp';
import earOfRice from '@lobehub/fluent-emoji-3d/assets/1f33e.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import electricLightBulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1fad3.webp';
import forkAndKnifeWithPlate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import frenchFries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import friedShrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import garlic from '@lobehub/fluent-emoji-3d/assets/1f9c4.webp';
import gingerRoot from '@lobehub/fluent-emoji-3d/assets/1fada.webp';
import glassOfMilk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import gloves from '@lobehub/fluent-emoji-3d/assets/1f9e4.webp';
import grapes from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import greenApple from '@lobehub/fluent-emoji-3d/assets/1f34f.webp';
import greenSalad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import hamburger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import honeyPot from '@lobehub/fluent-emoji-3d/assets/1f36f.webp';
import hotBeverage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import hotDog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import hotPepper from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import iceCube from '@lobehub/fluent-emoji-3d/assets/1f9ca.webp';
import kiwifruit from '@lobehub/fluent-emoji-3d/assets/1f95d.webp';
import leafyGreen from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import lobster from '@lobehub/fluent-emoji-3d/assets/1f99e.webp';
import lollipop from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import lotionBottle from '@lobehub/fluent-emoji-3d/assets/1f9f4.webp';
import mango from '@lobehub/fluent-emoji-3d/assets/1f96d.webp';
import meatOnBone from '@lobehub/fluent-emoji-3d/assets/1f356.webp';
import melon from '@lobehub/fluent-emoji-3d/assets/1f348.webp';
import octopus from '@lobehub/fluent-emoji-3d/assets/1f419.webp';
import oden from '@lobehub/fluent-emoji-3d/assets/1f362.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import onion from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import oyster from '@lobehub/fluent-emoji-3d/assets/1f9aa.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import parcel from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import peaPod from '@lobehub/fluent-emoji-3d/assets/1fadb.webp';
import peach from '@lobehub/fluent-emoji-3d/assets/1f351.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import pill from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import pineapple from '@lobehub/fluent-emoji-3d/assets/1f34d.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import potOfFood from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import poultryLeg from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import razor from '@lobehub/fluent-emoji-3d/assets/1fa92.webp';
import redApple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import riceBall from '@lobehub/fluent-emoji-3d/assets/1f359.webp';
import riceCracker from '@lobehub/fluent-emoji-3d/assets/1f358.webp';
import roastedSweetPotato from '@lobehub/fluent-emoji-3d/assets/1f360.webp';
import rollOfPaper from '@lobehub/fluent-emoji-3d/assets/1f9fb.webp';
import sakeBottleAndCup from '@lobehub/fluent-emoji-3d/assets/1f376.webp';
import saltShaker from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import shavedIce from '@lobehub/fluent-emoji-3d/assets/1f367.webp';
import shoppingTrolley from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import shortcake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import sliceOfPizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import softIceCream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import sponge from '@lobehub/fluent-emoji-3d/assets/1f9fd.webp';
import squid from '@lobehub/fluent-emoji-3d/assets/1f991.webp';
import steamingBowl from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import tangerine from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import teacupWithoutHandle from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import toothbrush from '@lobehub/fluent-emoji-3d/assets/1faa5.webp';
import tumblerGlass from '@lobehub/fluent-emoji-3d/assets/1f943.webp';
import waffle from '@lobehub/fluent-emoji-3d/assets/1f9c7.webp';
import wastebasket from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import watermelon from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import wineGlass from '@lobehub/fluent-emoji-3d/assets/1f377.webp';

/** Microsoft Fluent Emoji (MIT) by emoji. Only the files imported here enter the bundle. */
export const EMOJI_IMAGES = {
  '🩹': adhesiveBandage,
  '🍆': aubergine,
  '🥑': avocado,
  '🍼': babyBottle,
  '🥓': bacon,
  '🥯': bagel,
  '🥖': baguetteBread,
  '🍌': banana,
  '🧼': barOfSoap,
  '🧺': basket,
  '🔋': battery,
  '🫘': beans,
  '🍺': beerMug,
  '🫑': bellPepper,
  '🍱': bentoBox,
  '🧃': beverageBox,
  '🎂': birthdayCake,
  '🌼': blossom,
  '🫐': blueberries,
  '🍾': bottleWithPoppingCork,
  '💐': bouquet,
  '🍞': bread,
  '🥦': broccoli,
  '🌯': burrito,
  '🧈': butter,
  '🕯️': candle,
  '🍬': candy,
  '🥫': cannedFood,
  '🥕': carrot,
  '🐈': cat,
  '🧀': cheeseWedge,
  '🍒': cherries,
  '🌰': chestnut,
  '🍫': chocolateBar,
  '🥂': clinkingGlasses,
  '🍸': cocktailGlass,
  '🥥': coconut,
  '🍚': cookedRice,
  '🍪': cookie,
  '🦀': crab,
  '🥐': croissant,
  '🥒': cucumber,
  '🥤': cupWithStraw,
  '🧁': cupcake,
  '🍛': curryAndRice,
  '🍮': custard,
  '🥩': cutOfMeat,
  '🐕': dog,
  '🍩': doughnut,
  '💧': droplet,
  '🥟': dumpling,
  '🌽': earOfMaize,
  '🌾': earOfRice,
  '🥚': egg,
  '💡': electricLightBulb,
  '🧆': falafel,
  '🔥': fire,
  '🐟': fish,
  '🫓': flatbread,
  '🍽️': forkAndKnifeWithPlate,
  '🍟': frenchFries,
  '🍤': friedShrimp,
  '🧄': garlic,
  '🫚': gingerRoot,
  '🥛': glassOfMilk,
  '🧤': gloves,
  '🍇': grapes,
  '🍏': greenApple,
  '🥗': greenSalad,
  '🍔': hamburger,
  '🌿': herb,
  '🍯': honeyPot,
  '☕': hotBeverage,
  '🌭': hotDog,
  '🌶️': hotPepper,
  '🍨': iceCream,
  '🧊': iceCube,
  '🥝': kiwifruit,
  '🥬': leafyGreen,
  '🍋': lemon,
  '🦞': lobster,
  '🍭': lollipop,
  '🧴': lotionBottle,
  '🥭': mango,
  '🍖': meatOnBone,
  '🍈': melon,
  '🐙': octopus,
  '🍢': oden,
  '🫒': olive,
  '🧅': onion,
  '🦪': oyster,
  '🥞': pancakes,
  '📦': parcel,
  '🫛': peaPod,
  '🍑': peach,
  '🥜': peanuts,
  '🍐': pear,
  '🥧': pie,
  '💊': pill,
  '🍍': pineapple,
  '🍿': popcorn,
  '🍲': potOfFood,
  '🥔': potato,
  '🍗': poultryLeg,
  '🥨': pretzel,
  '🪒': razor,
  '🍎': redApple,
  '🍙': riceBall,
  '🍘': riceCracker,
  '🍠': roastedSweetPotato,
  '🧻': rollOfPaper,
  '🍶': sakeBottleAndCup,
  '🧂': saltShaker,
  '🥪': sandwich,
  '🌱': seedling,
  '🍧': shavedIce,
  '🛒': shoppingTrolley,
  '🍰': shortcake,
  '🦐': shrimp,
  '🍕': sliceOfPizza,
  '🍦': softIceCream,
  '🍝': spaghetti,
  '🧽': sponge,
  '🦑': squid,
  '🍜': steamingBowl,
  '🍓': strawberry,
  '🌻': sunflower,
  '🍣': sushi,
  '🌮': taco,
  '🍊': tangerine,
  '🍵': teacupWithoutHandle,
  '🍅': tomato,
  '🪥': toothbrush,
  '🥃': tumblerGlass,
  '🧇': waffle,
  '🗑️': wastebasket,
  '🍉': watermelon,
  '🍷': wineGlass,
} satisfies Record<string, ImageSourcePropType>;
