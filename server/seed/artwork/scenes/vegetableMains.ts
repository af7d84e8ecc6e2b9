import type { ScenesById } from '../types';

export const VEGETABLE_MAIN_SCENES: ScenesById = {
  'margherita-pizza': {
    backdrop: 'slate',
    linen: 'redCheck',
    props: ['tomato', 'basil'],
    vessel: ['roundBoard', 'walnut'],
    layers: [
      { place: 'pizzaCrust', at: [[0, 0]] },
      { group: [{ base: 'sauce', color: '#d23a1a' }], at: [[0, 0, 0, 0.86]] },
      { ring: 'meltedMozzarella', count: 7, radius: 180 },
      {
        place: 'meltedMozzarella',
        at: [
          [-44, -34],
          [56, 38, 90],
        ],
      },
      { scatter: { basil: 9, blackPepper: 40 }, area: [0, 0, 255], scale: 1.1 },
    ],
  },
  'baked-falafel': {
    backdrop: 'teal',
    linen: 'oat',
    utensil: 'fork',
    props: [{ dip: '#ecd9ac' }, 'lemonWedge'],
    vessel: ['plate', 'white'],
    layers: [
      { heap: ['cucumber'], area: [-140, -110, 104] },
      { heap: ['tomatoWedge'], area: [60, -170, 130, 86] },
      {
        place: 'patty',
        at: [
          [-170, 60],
          [-50, 10],
          [76, -24],
          [190, 20],
          [-74, 150],
          [50, 104],
          [160, 140],
          [40, 206],
        ],
        scale: 0.72,
        color: '#b57c34',
      },
      { drizzle: 'zigzag', color: '#f8ebcb', width: 7, area: [10, 80, 190, 90] },
      { scatter: { parsley: 14 } },
    ],
  },
  'zucchini-fritters': {
    backdrop: 'butter',
    linen: 'ticking',
    utensil: 'fork',
    props: ['lemonSlice', 'dill'],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'patty', at: [[0, 0, 0, 1.12]], color: '#dfb352' },
          { scatter: { zucchiniShred: 20 }, area: [0, 0, 98] },
        ],
        at: [
          [-50, -156],
          [-152, -30],
          [-104, 120],
          [40, 160],
          [10, 10],
        ],
      },
      {
        vessel: ['bowl', 'green'],
        group: [
          { base: 'puree', color: '#fffbf0' },
          { scatter: { dill: 3 }, scale: 3 },
        ],
        at: [[160, -96, 0, 0.28]],
      },
      { place: 'lemonWedge', at: [[196, 86, -60, 1.15]] },
    ],
  },
  'baked-potatoes': {
    backdrop: 'forest',
    linen: 'redCheck',
    utensil: 'fork',
    props: [{ bowl: 'cheddar' }, { bowl: 'scallion' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'bakedPotato', at: [[0, 0]] },
          { scatter: { meltedCheddar: 4 }, area: [0, 0, 150, 70], scale: 0.85 },
          { scatter: { cheddar: 18 }, area: [0, 0, 140, 66] },
          { place: 'cream', at: [[0, 0, 0, 0.92]] },
          { scatter: { scallion: 15, blackPepper: 20 }, area: [0, 0, 120, 62] },
        ],
        at: [
          [-26, -122, -12, 0.96],
          [26, 122, -12, 0.96],
        ],
      },
    ],
  },
  'eggplant-parmigiana': {
    backdrop: 'sage',
    linen: 'redStripe',
    utensil: 'spoon',
    props: ['basil'],
    vessel: ['bakingDish', 'white'],
    layers: [
      { base: 'sauce', color: '#c9361a' },
      {
        group: [{ row: 'eggplant', count: 6, from: [-256, 0], to: [256, 0], scale: 1.2 }],
        at: [
          [0, -154],
          [0, 0],
          [0, 154],
        ],
      },
      { scatter: { sauceSpoonful: 12 } },
      { scatter: { meltedMozzarella: 10, basil: 8, parmesan: 70 }, scale: 0.92 },
    ],
  },
  'stuffed-peppers': {
    backdrop: 'whitewash',
    linen: 'indigo',
    utensil: 'spoon',
    props: [{ bowl: 'feta' }],
    vessel: ['bakingDish', 'teal'],
    layers: [
      { base: 'sauce', color: '#b5481e' },
      {
        place: 'pepperHalf',
        at: [
          [-220, -114, -8],
          [220, -114, 6],
          [0, 120, 4],
        ],
      },
      {
        place: 'pepperHalf',
        at: [
          [0, -114, 4],
          [-220, 120, 8],
          [220, 120, -6],
        ],
        color: '#f7bb20',
      },
      {
        group: [
          { base: 'rice', color: '#eb9450', area: [0, 0, 70, 80] },
          { scatter: { tomatoDice: 4, feta: 7, parsley: 3 }, area: [0, 0, 68, 76] },
        ],
        at: [
          [-220, -114],
          [0, -114],
          [220, -114],
          [-220, 120],
          [0, 120],
          [220, 120],
        ],
      },
    ],
  },
  spanakopita: {
    backdrop: 'blueTiles',
    linen: 'blueStripe',
    utensil: 'knife',
    props: [{ bowl: 'feta' }],
    vessel: ['bakingDish', 'white'],
    layers: [
      { base: 'sauce', color: '#3f6d28' },
      { scatter: { wiltedSpinach: 50, feta: 110 } },
      {
        group: [{ row: 'phyllo', count: 4, from: [-255, 0], to: [255, 0] }],
        at: [
          [0, -160],
          [0, 0],
          [0, 160],
        ],
      },
      {
        group: [{ row: 'phyllo', count: 3, from: [-170, 0], to: [170, 0] }],
        at: [
          [0, -80],
          [0, 80],
        ],
      },
      { scatter: { sesame: 220 } },
    ],
  },
  'bean-enchiladas': {
    backdrop: 'butter',
    linen: 'indigo',
    vessel: ['bakingDish', 'blue'],
    layers: [
      { base: 'sauce', color: '#b52e14' },
      { row: 'burrito', count: 5, from: [-262, 0], to: [262, 0], angle: 90, scale: 0.98 },
      { base: 'spread', color: '#c73818', area: [0, 0, 330, 124, 5] },
      { scatter: { meltedCheddar: 11 }, area: [0, 0, 330, 118, 5], scale: 0.9 },
      { scatter: { cheddar: 30, blackBean: 22, cilantro: 14 }, area: [0, 0, 320, 150, 5] },
    ],
  },
  'halloumi-traybake': {
    backdrop: 'clay',
    linen: 'oat',
    props: ['lemonSlice'],
    vessel: ['sheetPan', 'steel'],
    layers: [
      { scatter: { chickpea: 110 } },
      { scatter: { zucchini: 24, redPepper: 28, redOnion: 26 }, scale: 1.2 },
      { scatter: { halloumi: 9, mint: 6 } },
    ],
  },
  'potato-gratin': {
    backdrop: 'navy',
    linen: 'oat',
    utensil: 'spoon',
    props: ['leek'],
    vessel: ['bakingDish', 'green'],
    layers: [
      { base: 'batter', color: '#f7dfa0' },
      {
        group: [{ row: 'potatoSlice', count: 13, from: [-276, 0], to: [276, 0], angle: 90, scale: 1.1 }],
        at: [
          [0, -172],
          [0, -58, 180],
          [0, 58],
          [0, 172, 180],
        ],
      },
      { scatter: { cheddar: 40, thyme: 7, blackPepper: 80 } },
    ],
  },
  'tofu-stir-fry': {
    backdrop: 'sand',
    linen: 'indigo',
    props: [{ bowl: 'sesame' }, { dip: '#4a2412' }],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'sauce', color: '#7f4018' },
      { heap: ['broccoli', 'redPepperStrip'] },
      { scatter: { friedTofu: 22 }, color: '#e6a74c', scale: 1.1 },
      { scatter: { sesame: 130 } },
    ],
  },
  ratatouille: {
    backdrop: 'sky',
    linen: 'yellowCheck',
    props: ['tomato', 'garlic'],
    vessel: ['pot', 'yellow'],
    layers: [
      { base: 'sauce', color: '#c9401c' },
      { scatter: { eggplantChunk: 26, zucchini: 18, yellowPepper: 22, tomatoDice: 26 }, scale: 1.1 },
      { place: 'basilSprig', at: [[0, 0]] },
      { scatter: { basil: 4 } },
    ],
  },
  'sweet-potato-chili': {
    backdrop: 'mintTiles',
    linen: 'rust',
    utensil: 'spoon',
    props: ['limeSlice', 'garlic'],
    vessel: ['bowl', 'charcoal'],
    layers: [
      { base: 'sauce', color: '#b53717' },
      { scatter: { blackBean: 90, sweetPotato: 22 } },
      { row: 'avocadoSlice', count: 4, from: [10, -70], to: [116, -30], angle: -64, scale: 1.1 },
      { place: 'limeWedge', at: [[-140, 160, 40, 1.15]] },
    ],
  },
  'tuscan-beans': {
    backdrop: 'walnut',
    linen: 'redStripe',
    props: ['garlic', 'rosemary'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'broth', color: '#dc7c3a' },
      { scatter: { whiteBean: 150 }, scale: 1.1 },
      { scatter: { kale: 15, tomatoDice: 20, blackPepper: 60 } },
      {
        place: 'baguette',
        at: [
          [150, -160, 40, 1.4],
          [196, -80, 60, 1.4],
        ],
      },
    ],
  },
};
