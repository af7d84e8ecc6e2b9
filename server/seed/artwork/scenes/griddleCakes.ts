import type { ScenesById } from '../types';

export const GRIDDLE_CAKE_SCENES: ScenesById = {
  'fluffy-pancakes': {
    backdrop: 'sky',
    linen: 'redStripe',
    utensil: 'fork',
    props: [{ bowl: 'blueberry' }, { dip: '#b45f12' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        place: 'syrup',
        at: [
          [50, 150, 0, 1.1],
          [-90, 140, 0, 0.9],
        ],
      },
      {
        place: 'pancake',
        at: [
          [4, 36, 0, 1.05],
          [-6, 10, 0, 1.03],
          [4, -16],
          [-4, -42, 0, 0.98],
        ],
      },
      { place: 'syrup', at: [[0, -46, 0, 1.1]] },
      { place: 'butter', at: [[-10, -62, 18]] },
      { scatter: { blueberry: 7 }, area: [70, 20, 80], scale: 1.1 },
      { scatter: { blueberry: 7 }, area: [-190, 130, 66], scale: 1.1 },
      { scatter: { blueberry: 4 }, area: [200, 140, 52], scale: 1.1 },
    ],
  },
  'sweet-crepes': {
    backdrop: 'rose',
    linen: 'blueStripe',
    utensil: 'brassFork',
    vessel: ['patternedPlate', 'blue'],
    layers: [
      {
        place: 'crepe',
        at: [
          [-96, 10, -40, 1.05],
          [0, -22, -4, 1.22],
          [84, 52, 36, 1.05],
        ],
      },
      { scatter: { powderedSugar: 4, saltFlakes: 60 }, area: [0, -10, 230] },
    ],
  },
  'french-toast': {
    backdrop: 'butter',
    linen: 'blueCheck',
    utensil: 'fork',
    props: [{ dip: '#b45f12' }, 'strawberry'],
    vessel: ['plate', 'white'],
    layers: [
      { place: 'syrup', at: [[50, 150, 0, 1.05]] },
      {
        place: 'toastTriangle',
        at: [
          [-76, -104, -26, 1.1],
          [40, -30, -4, 1.15],
          [56, 92, 10, 1.1],
        ],
        color: '#f9d470',
      },
      { drizzle: 'zigzag', color: '#b45f12', area: [44, 30, 130, 90] },
      { scatter: { cinnamon: 3 }, area: [0, -20, 170] },
      {
        place: 'strawberryHalf',
        at: [
          [-190, 70, 60],
          [-140, 140, 10],
          [-84, 196, -40],
          [-116, 66, 200],
          [170, -130, 40],
          [212, -64, -70],
        ],
        scale: 1.1,
      },
    ],
  },
  'buttermilk-waffles': {
    backdrop: 'mintTiles',
    linen: 'oat',
    utensil: 'fork',
    props: [{ bowl: 'raspberry' }, { dip: '#b45f12' }],
    vessel: ['plate', 'white'],
    layers: [
      { place: 'waffle', at: [[0, 0, 14, 1.06]] },
      { place: 'syrup', at: [[-14, -10, 0, 0.95]] },
      { place: 'butter', at: [[-20, -24, 30]] },
      { scatter: { raspberry: 9 }, area: [100, 90, 110], scale: 1.15 },
      { scatter: { raspberry: 3 }, area: [-190, 110, 70], scale: 1.15 },
    ],
  },
  'dutch-baby': {
    backdrop: 'sky',
    linen: 'yellowCheck',
    props: ['lemonSlice'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'batter', color: '#f8d878' },
      { place: 'puffedRim', at: [[0, 0]] },
      { scatter: { powderedSugar: 6 } },
      {
        place: 'lemonWedge',
        at: [
          [-30, -20, -30, 1.25],
          [56, 56, 20, 1.25],
        ],
      },
    ],
  },
  'banana-oat-pancakes': {
    backdrop: 'sage',
    linen: 'oat',
    utensil: 'brassFork',
    props: [{ bowl: 'oat' }, { dip: '#dc9a26' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        place: 'pancake',
        at: [
          [-104, -100, 0, 0.6],
          [84, -122, 0, 0.6],
          [130, 56, 0, 0.6],
          [-50, 104, 0, 0.66],
          [-54, 84, 0, 0.64],
          [-48, 64, 0, 0.62],
        ],
        color: '#c98236',
      },
      { row: 'banana', count: 4, from: [-100, 40], to: [10, 74], scale: 1.1 },
      { scatter: { banana: 5, oat: 24 }, area: [30, -60, 210, 160] },
      { drizzle: 'zigzag', color: '#e6a226', width: 6, area: [0, -10, 200, 130] },
    ],
  },
};
