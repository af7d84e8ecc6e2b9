import type { ScenesById } from '../types';

export const SEAFOOD_SCENES: ScenesById = {
  'lemon-salmon': {
    backdrop: 'sky',
    linen: 'oat',
    utensil: 'fork',
    vessel: ['sheetPan', 'steel'],
    layers: [
      { row: 'asparagus', count: 9, from: [-316, -10], to: [-176, 10], angle: -88, scale: 1.5 },
      { scatter: { babyPotato: 14 }, area: [262, 0, 96, 246, 6] },
      { row: 'salmon', count: 3, from: [6, -156], to: [6, 156], angle: -6, scale: 1.08 },
      {
        place: 'lemonSlice',
        at: [
          [40, -160],
          [-30, 0],
          [44, 150],
        ],
        scale: 0.9,
      },
      { scatter: { dill: 12, blackPepper: 90 } },
    ],
  },
  'fish-and-chips': {
    backdrop: 'blueTiles',
    linen: 'blueStripe',
    utensil: 'fork',
    props: ['lemonSlice'],
    vessel: ['plate', 'white'],
    layers: [
      { heap: ['chip'], area: [-70, 120, 180, 130], scale: 1.1 },
      { heap: ['pea'], area: [168, 92, 90], scale: 1.15 },
      { place: 'cutlet', at: [[-6, -104, -10, 1.36]] },
      { place: 'lemonWedge', at: [[190, -44, -60, 1.1]] },
      { scatter: { saltFlakes: 50 }, area: [-30, 0, 210] },
    ],
  },
  'fish-pie': {
    backdrop: 'teal',
    linen: 'ticking',
    utensil: 'spoon',
    vessel: ['bakingDish', 'sky'],
    layers: [
      { base: 'soup', color: '#f9eecb' },
      { scatter: { whiteFish: 5, smokedSalmon: 5, pea: 30 }, area: [256, 0, 92, 240, 6], scale: 0.9 },
      { base: 'ridgedMash', color: '#f9d880', area: [-66, 0, 270, 232, 6] },
      { scatter: { cheddar: 30, parsley: 12 }, area: [-66, 0, 250, 210, 6] },
    ],
  },
  'cod-tomato-olives': {
    backdrop: 'whitewash',
    linen: 'blueStripe',
    props: [{ bowl: 'olive' }, 'garlic'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'sauce', color: '#d03b1b' },
      { scatter: { tomatoDice: 34 } },
      {
        place: 'cod',
        at: [
          [-110, -110, -30],
          [120, -84, -24],
          [-116, 90, -26],
          [104, 120, -32],
        ],
        scale: 1.08,
      },
      { scatter: { olive: 16, caper: 24, parsley: 14 } },
    ],
  },
  'tuna-fishcakes': {
    backdrop: 'rose',
    linen: 'greenCheck',
    utensil: 'fork',
    props: [{ dip: '#fbf3d8' }],
    vessel: ['plate', 'white'],
    layers: [
      { scatter: { arugula: 36 }, area: [-100, -96, 170] },
      {
        place: 'patty',
        at: [
          [110, -100],
          [-100, 96],
          [80, 104],
          [0, -10],
        ],
        scale: 1.14,
      },
      { place: 'lemonWedge', at: [[216, 10, -84, 1.15]] },
    ],
  },
  'mussels-white-wine': {
    backdrop: 'sand',
    linen: 'blueStripe',
    props: ['baguette', 'baguette'],
    vessel: ['pot', 'blue'],
    layers: [
      { base: 'broth', color: '#e6cd8a' },
      { heap: ['mussel'], scale: 1.15 },
      { scatter: { parsley: 16, choppedHerbs: 60 } },
    ],
  },
};
