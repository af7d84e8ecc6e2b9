import type { ScenesById } from '../types';

export const TOAST_SCENES: ScenesById = {
  'avocado-toast': {
    backdrop: 'blush',
    linen: 'blueStripe',
    utensil: 'knife',
    props: ['radish', { bowl: 'chiliFlakes' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'countryToast', at: [[0, 0]] },
          { base: 'spread', color: '#a5c64e', area: [0, 8, 166, 80, 2.6] },
          { scatter: { avocadoDice: 16 }, area: [0, 8, 160, 76] },
          { row: 'radish', count: 5, from: [-104, 14], to: [104, 0], scale: 1.15 },
          { scatter: { chiliFlakes: 36, saltFlakes: 20 }, area: [0, 8, 160, 76] },
        ],
        at: [
          [-20, -112, -10],
          [14, 96, -10],
        ],
      },
      { place: 'limeWedge', at: [[226, -30, -80]] },
    ],
  },
  'garlic-mushroom-toast': {
    backdrop: 'forest',
    linen: 'oat',
    utensil: 'fork',
    props: ['garlic', 'parsley'],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'countryToast', at: [[0, 0]] },
          { heap: ['mushroom'], area: [0, 4, 172, 90], scale: 1.2, color: '#c48f52' },
          { scatter: { parsley: 7, choppedHerbs: 26, blackPepper: 20 }, area: [0, 4, 160, 80] },
        ],
        at: [
          [10, -112, 10],
          [-12, 100, 6],
        ],
      },
    ],
  },
  'tomato-bread': {
    backdrop: 'blueTiles',
    utensil: 'knife',
    props: ['garlic', { dip: '#d9b230' }],
    vessel: ['board', 'walnut'],
    layers: [
      {
        group: [
          { place: 'countryToast', at: [[0, 0]] },
          { base: 'spread', color: '#d93a18', area: [0, 8, 168, 80, 2.6] },
          { scatter: { tomatoDice: 12, saltFlakes: 26 }, area: [0, 8, 156, 72] },
        ],
        at: [
          [-232, 0, -84, 1.02],
          [-34, -14, -80, 1.02],
          [160, -28, -86, 1.02],
        ],
      },
      { place: 'tomatoSlice', at: [[280, 186, 0, 1.15]] },
    ],
  },
  'smoked-salmon-bagel': {
    backdrop: 'sky',
    linen: 'ticking',
    utensil: 'knife',
    props: [{ bowl: 'caper' }, 'dill'],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'bagel', at: [[0, 0]] },
          { ring: 'cucumber', count: 3, radius: 84, scale: 0.95 },
          {
            group: [{ ring: 'smokedSalmon', count: 3, radius: 74, angle: 90, scale: 1.15 }],
            at: [[0, 0, 60]],
          },
          { scatter: { redOnionRing: 2, caper: 9, dill: 4, blackPepper: 20 }, area: [0, 0, 124] },
        ],
        at: [
          [-112, -72],
          [112, 78, 40],
        ],
      },
    ],
  },
  'tuna-melt': {
    backdrop: 'mintTiles',
    linen: 'redStripe',
    utensil: 'knife',
    props: ['tomato'],
    vessel: ['plate', 'white'],
    layers: [
      {
        group: [
          { place: 'toast', at: [[0, 0]] },
          { heap: ['tuna'], area: [0, 0, 108, 120] },
          {
            place: 'tomatoSlice',
            at: [
              [-22, -42],
              [24, 44],
            ],
          },
          {
            place: 'meltedCheddar',
            at: [
              [20, -20, 0, 1.05],
              [-24, 34, 0, 0.85],
            ],
          },
          { scatter: { blackPepper: 30 }, area: [0, 0, 100] },
        ],
        at: [
          [-118, 30, -10, 1.08],
          [118, -34, 12, 1.08],
        ],
      },
    ],
  },
  'egg-salad-sandwich': {
    backdrop: 'sage',
    linen: 'yellowCheck',
    utensil: 'knife',
    props: ['eggHalf'],
    vessel: ['plate', 'sky'],
    layers: [
      {
        group: [
          { place: 'toast', at: [[0, 0]], color: '#faeac4' },
          {
            place: 'lettuce',
            at: [
              [-36, -50, 230],
              [40, -40, -40],
              [-36, 50, 140],
              [40, 50, 50],
            ],
          },
          { base: 'spread', color: '#fae08a', area: [0, 0, 84, 98] },
          { scatter: { choppedEgg: 20 }, area: [0, 0, 88, 100], scale: 1.3 },
          { scatter: { choppedEgg: 14 }, color: '#f9c636', area: [0, 0, 80, 94] },
          { scatter: { chives: 22, blackPepper: 20 }, area: [0, 0, 84] },
        ],
        at: [
          [-118, -30, -12, 1.08],
          [118, 36, 10, 1.08],
        ],
      },
    ],
  },
  'caprese-ciabatta': {
    backdrop: 'forest',
    linen: 'redCheck',
    utensil: 'knife',
    props: ['tomato'],
    vessel: ['board', 'walnut'],
    layers: [
      {
        group: [
          { place: 'ciabatta', at: [[0, 0]] },
          {
            group: [
              { place: 'tomatoSlice', at: [[-36, 0, 0, 1.2]] },
              { place: 'mozzarellaSlice', at: [[28, 0, 0, 1.15]] },
              { place: 'basil', at: [[-16, 14, 70, 1.15]] },
            ],
            at: [
              [-160, -4],
              [0, -4],
              [160, -4],
            ],
          },
          { drizzle: 'zigzag', color: '#4a2015', width: 5, area: [0, 0, 230, 56] },
        ],
        at: [
          [-20, -122, -4],
          [22, 124, -4],
        ],
      },
    ],
  },
};
