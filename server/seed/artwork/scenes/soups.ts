import type { ScenesById } from '../types';

export const SOUP_SCENES: ScenesById = {
  'squash-soup': {
    backdrop: 'cream',
    linen: 'green',
    utensil: 'brassSpoon',
    props: [{ bowl: 'pumpkinSeed' }, 'sage'],
    vessel: ['bowl', 'teal'],
    layers: [
      { base: 'soup', color: '#f09a22' },
      { drizzle: 'swirl', color: '#fff5dd', area: [0, 0, 200] },
      { scatter: { blackPepper: 60 } },
      { scatter: { pumpkinSeed: 34 }, area: [70, 60, 140], scale: 1.15 },
      {
        place: 'sage',
        at: [
          [10, -30, -60, 1.3],
          [60, 0, -10, 1.2],
          [-24, 14, 200, 1.1],
        ],
      },
    ],
  },
  'tomato-soup': {
    backdrop: 'sky',
    linen: 'redCheck',
    utensil: 'spoon',
    props: ['tomato', { bowl: 'crouton' }],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'soup', color: '#da4424' },
      { scatter: { blackPepper: 60 } },
      { scatter: { crouton: 10 }, area: [50, 40, 135], scale: 1.25 },
      { place: 'basilSprig', at: [[-70, -56]] },
    ],
  },
  'red-lentil-soup': {
    backdrop: 'navy',
    linen: 'oat',
    utensil: 'brassSpoon',
    props: ['lemonSlice'],
    vessel: ['bowl', 'terracotta'],
    layers: [
      { base: 'sauce', color: '#eeb03a' },
      { scatter: { lentil: 130 }, color: '#f3b84c' },
      { drizzle: 'swirl', color: '#cf4415', width: 6, area: [0, 0, 200] },
      { scatter: { parsley: 12, choppedHerbs: 30 }, area: [0, 0, 170] },
      { place: 'lemonWedge', at: [[140, -130, 40, 1.3]] },
    ],
  },
  minestrone: {
    backdrop: 'oak',
    linen: 'greenCheck',
    utensil: 'spoon',
    props: ['tomato', 'basil'],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'broth', color: '#cf5426' },
      {
        scatter: {
          macaroni: 34,
          whiteBean: 30,
          zucchiniChunk: 14,
          carrotCoin: 14,
          celery: 14,
          tomatoDice: 18,
        },
      },
      { place: 'basilSprig', at: [[0, 0, 0, 0.85]] },
    ],
  },
  'leek-potato-soup': {
    backdrop: 'walnut',
    linen: 'oat',
    utensil: 'spoon',
    props: [{ bowl: 'chives' }, 'leek'],
    vessel: ['bowl', 'green'],
    layers: [
      { base: 'soup', color: '#e9e3ac' },
      { scatter: { blackPepper: 70 } },
      { heap: ['leek'], area: [10, 0, 104], scale: 1.35 },
      { scatter: { chives: 50 }, area: [0, 0, 200] },
    ],
  },
  'chicken-noodle-soup': {
    backdrop: 'whitewash',
    linen: 'blueCheck',
    utensil: 'spoon',
    props: ['parsley', 'carrotCoin'],
    vessel: ['bowl', 'blue'],
    layers: [
      { base: 'broth', color: '#e6a838' },
      { scatter: { eggNoodle: 44 }, color: '#fbe6a4' },
      {
        scatter: {
          poachedChicken: 14,
          carrotCoin: 16,
          celery: 20,
          parsley: 12,
          choppedHerbs: 30,
          blackPepper: 50,
        },
      },
    ],
  },
  'broccoli-cheddar-soup': {
    backdrop: 'slate',
    linen: 'mustard',
    utensil: 'spoon',
    props: [{ bowl: 'cheddar' }, 'broccoli'],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'soup', color: '#f5cc5c' },
      { scatter: { choppedHerbs: 90 }, color: '#7a9f38' },
      { scatter: { broccoli: 13 }, scale: 0.9, area: [0, 0, 240] },
      { scatter: { cheddar: 44, blackPepper: 30 }, area: [0, 0, 120] },
    ],
  },
  'carrot-ginger-soup': {
    backdrop: 'sage',
    linen: 'ticking',
    utensil: 'spoon',
    props: ['carrotCoin', 'cilantro'],
    vessel: ['bowl', 'charcoal'],
    layers: [
      { base: 'soup', color: '#f5821c' },
      { drizzle: 'swirl', color: '#fffaf0', width: 12, area: [0, 0, 220] },
      { scatter: { cilantro: 8, ginger: 6 }, area: [40, -20, 110], scale: 1.25 },
      { scatter: { blackPepper: 50 } },
    ],
  },
  'pea-mint-soup': {
    backdrop: 'rose',
    linen: 'oat',
    utensil: 'brassSpoon',
    props: [{ bowl: 'pea' }, 'mint'],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'soup', color: '#84b843' },
      { drizzle: 'swirl', color: '#fffaf0', width: 10, area: [0, 0, 210] },
      { scatter: { pea: 36 }, area: [40, 40, 120], scale: 1.25, color: '#5fa52c' },
      { place: 'mint', at: [[-30, -30, 0, 1.6]], color: '#3c8c3c' },
      { scatter: { blackPepper: 50 } },
    ],
  },
  'french-onion-soup': {
    backdrop: 'cream',
    linen: 'redStripe',
    utensil: 'spoon',
    props: ['thyme'],
    vessel: ['pot', 'terracotta'],
    layers: [
      { base: 'broth', color: '#7f4319' },
      { scatter: { softOnion: 70 }, color: '#b8732c' },
      {
        group: [
          { place: 'baguette', at: [[0, 0, 0, 2.1]] },
          { base: 'gratin', color: '#f9df94', area: [0, 10, 132, 76] },
        ],
        at: [
          [-36, -96, -16],
          [36, 92, -16],
        ],
      },
      {
        place: 'thyme',
        at: [
          [-20, -80, 20, 1.2],
          [50, 96, -50, 1.2],
        ],
      },
    ],
  },
  'miso-noodle-soup': {
    backdrop: 'oak',
    linen: 'indigo',
    utensil: 'chopsticks',
    props: [{ bowl: 'scallion' }],
    vessel: ['bowl', 'charcoal'],
    layers: [
      { base: 'broth', color: '#c48a40' },
      { noodles: 'tangle', color: '#f7dfa8', width: 16, area: [-10, 10, 205] },
      {
        place: 'bokChoy',
        at: [
          [110, -130, 20, 1.2],
          [160, -50, 50, 1.2],
        ],
      },
      { heap: ['mushroom'], area: [-140, -90, 100] },
      { scatter: { tofu: 8 }, area: [70, 180, 140, 80], scale: 1.1 },
      { scatter: { scallion: 26 }, area: [0, 0, 120], scale: 1.15 },
    ],
  },
  'corn-chowder': {
    backdrop: 'teal',
    linen: 'oat',
    utensil: 'spoon',
    props: [{ bowl: 'corn' }],
    vessel: ['bowl', 'stone'],
    layers: [
      { base: 'soup', color: '#f5de98' },
      { scatter: { potatoChunk: 18 }, scale: 0.8 },
      { scatter: { corn: 130 } },
      { scatter: { baconBit: 22, scallion: 22, blackPepper: 40 }, area: [0, 0, 150], scale: 1.15 },
    ],
  },
};
