import type { ScenesById } from '../types';

export const EGG_SCENES: ScenesById = {
  shakshuka: {
    backdrop: 'sand',
    linen: 'redStripe',
    props: ['tomato', { bowl: 'feta' }],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'sauce', color: '#cf3a1b' },
      { scatter: { redPepperStrip: 10, tomatoDice: 26 } },
      {
        place: 'bakedEgg',
        at: [
          [-112, -112, 0, 1.1],
          [122, -96, 80, 1.1],
          [-104, 122, 150, 1.1],
          [116, 128, 230, 1.05],
        ],
      },
      { scatter: { feta: 30, parsley: 18, choppedHerbs: 50, blackPepper: 70 } },
    ],
  },
  'scrambled-eggs': {
    backdrop: 'sky',
    linen: 'ticking',
    utensil: 'knife',
    props: [{ bowl: 'chives' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'toast', at: [[0, 0]] },
          { heap: ['scrambledEgg'], area: [0, 0, 104, 112] },
          { scatter: { chives: 26, blackPepper: 30 }, area: [0, 0, 100] },
        ],
        at: [
          [-116, -36, -14, 1.08],
          [118, 42, 12, 1.08],
        ],
      },
    ],
  },
  'cheese-omelet': {
    backdrop: 'blueTiles',
    linen: 'oat',
    utensil: 'fork',
    props: [{ bowl: 'cheddar' }, 'cherryTomato'],
    vessel: ['plate', 'white'],
    layers: [
      { place: 'omelet', at: [[-14, -44, -20]] },
      { scatter: { cheddar: 12, chives: 44, blackPepper: 40 }, area: [-14, -50, 150, 80] },
      { scatter: { tomatoHalf: 7 }, area: [70, 170, 130, 76], scale: 1.2 },
    ],
  },
  'spinach-frittata': {
    backdrop: 'whitewash',
    linen: 'green',
    props: ['spinach', { bowl: 'feta' }],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'batter', color: '#f9d560' },
      { scatter: { wiltedSpinach: 26, redOnion: 16, feta: 40, blackPepper: 70 } },
    ],
  },
  'huevos-rancheros': {
    backdrop: 'teal',
    linen: 'mustard',
    utensil: 'fork',
    props: ['cilantro', { dip: '#cf3a1b' }],
    vessel: ['patternedPlate', 'terracotta'],
    layers: [
      {
        group: [
          { place: 'tortilla', at: [[0, 0, 0, 1.12]] },
          { heap: ['blackBean'], area: [0, 0, 130] },
          { base: 'spread', color: '#d23c1c', area: [8, -6, 102] },
          { place: 'friedEgg', at: [[0, 0, 0, 0.84]] },
        ],
        at: [
          [-112, -56],
          [116, 24, 100],
        ],
      },
      { row: 'avocadoSlice', count: 4, from: [-130, 160], to: [-20, 196], angle: -50, scale: 0.95 },
      { scatter: { cilantro: 14, blackPepper: 40 } },
    ],
  },
  'masala-eggs': {
    backdrop: 'clay',
    linen: 'oat',
    props: ['chili', 'tomato'],
    vessel: ['skillet', 'steel'],
    layers: [
      { base: 'puree', color: '#eeab2c' },
      { heap: ['scrambledEgg'], color: '#f8bd34', scale: 1.35 },
      { scatter: { tomatoDice: 36, redOnionDice: 26, greenChiliRing: 16, cilantro: 16 } },
    ],
  },
  'turkish-eggs': {
    backdrop: 'navy',
    linen: 'redStripe',
    utensil: 'brassSpoon',
    props: ['baguette', { bowl: 'chiliFlakes' }],
    vessel: ['bowl', 'sky'],
    layers: [
      { base: 'puree', color: '#fffaf0' },
      { drizzle: 'swirl', color: '#e25a1a', width: 13, area: [0, 0, 245] },
      {
        place: 'poachedEgg',
        at: [
          [-84, -44, -10, 1.1],
          [90, 50, 30, 1.1],
        ],
      },
      { scatter: { oil: 16 }, color: '#dd4a14', scale: 1.5 },
      { scatter: { dill: 12, chiliFlakes: 70 } },
    ],
  },
  'potato-bacon-hash': {
    backdrop: 'oak',
    linen: 'blueCheck',
    props: [{ bowl: 'scallion' }],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'powder', color: '#8f5a24' },
      { heap: ['potatoCube'], scale: 1.1 },
      { scatter: { redPepper: 20, baconBit: 44 } },
      {
        place: 'friedEgg',
        at: [
          [-96, -70],
          [100, 76, 120],
        ],
      },
      { scatter: { scallion: 36, blackPepper: 60 } },
    ],
  },
  'english-breakfast': {
    backdrop: 'sage',
    linen: 'redCheck',
    utensil: 'fork',
    vessel: ['sheetPan', 'steel'],
    layers: [
      { row: 'sausage', count: 4, from: [-220, -190], to: [-214, 4], angle: -6 },
      { row: 'bacon', count: 3, from: [210, 84], to: [206, 200], angle: -6 },
      {
        place: 'friedEgg',
        at: [
          [16, -120, 0, 1.1],
          [-22, 120, 90, 1.05],
        ],
      },
      {
        place: 'tomatoSlice',
        at: [
          [170, -16],
          [290, -36],
        ],
      },
      {
        vessel: ['bowl', 'blue'],
        group: [
          { base: 'sauce', color: '#cf5420' },
          { heap: ['bakedBean'], scale: 3 },
        ],
        at: [[236, -168, 0, 0.27]],
      },
      { heap: ['mushroom'], area: [-236, 154, 108, 90], scale: 1.15 },
      { scatter: { blackPepper: 120 } },
    ],
  },
  'tofu-scramble': {
    backdrop: 'blush',
    linen: 'green',
    props: ['cherryTomato', 'spinach'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'powder', color: '#cf9a2c' },
      { heap: ['tofuCrumble'] },
      { scatter: { wiltedSpinach: 15, tomatoHalf: 15, blackPepper: 80 }, scale: 1.1 },
    ],
  },
  'spanish-tortilla': {
    backdrop: 'blueTiles',
    linen: 'redStripe',
    utensil: 'knife',
    props: [{ bowl: 'parsley' }],
    vessel: ['patternedPlate', 'yellow'],
    layers: [
      {
        group: [
          { place: 'potatoOmelet', at: [[0, -14]] },
          { scatter: { parsley: 9, choppedHerbs: 26 }, area: [0, -110, 170, 90] },
          { place: 'potatoOmeletWedge', at: [[0, 44, 0, 0.94]] },
        ],
        at: [[0, 0, -24]],
      },
    ],
  },
  'quiche-lorraine': {
    backdrop: 'sky',
    linen: 'blueStripe',
    utensil: 'knife',
    props: [{ bowl: 'chives' }],
    vessel: ['plate', 'white'],
    layers: [
      { base: 'batter', color: '#f9da7c' },
      { scatter: { baconBit: 46 }, scale: 1.2, area: [0, 0, 255] },
      { place: 'crimpedRim', at: [[0, 0]] },
      { scatter: { chives: 60, blackPepper: 50 }, area: [0, 0, 240] },
    ],
  },
};
