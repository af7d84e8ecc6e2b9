import type { ScenesById } from '../types';

export const PORK_SCENES: ScenesById = {
  'pork-chops-apples': {
    backdrop: 'sage',
    linen: 'redStripe',
    props: ['wholeApple', 'sage'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'broth', color: '#6e3814' },
      { scatter: { softOnion: 44 } },
      { ring: 'apple', count: 10, radius: 236, angle: -66, scale: 1.1 },
      {
        place: 'porkChop',
        at: [
          [-50, -96, -16, 1.1],
          [50, 100, -20, 1.1],
        ],
      },
      { scatter: { sage: 6, blackPepper: 60 }, area: [0, 0, 230] },
    ],
  },
  'sausages-and-mash': {
    backdrop: 'navy',
    linen: 'greenCheck',
    utensil: 'fork',
    props: [{ dip: '#7d4018' }],
    vessel: ['plate', 'sky'],
    layers: [
      { base: 'broth', color: '#8f4c1c', area: [10, 70, 220, 170] },
      { base: 'puree', color: '#fdecb8', area: [-70, -84, 176, 156] },
      { drizzle: 'swirl', color: '#efd08a', width: 6, area: [-70, -84, 130, 116] },
      { place: 'butter', at: [[-76, -112, 20, 0.7]] },
      { heap: ['pea'], area: [164, -96, 92, 100], scale: 1.15 },
      { row: 'sausage', count: 3, from: [-20, 30], to: [40, 168], angle: -18, scale: 1.3 },
      { scatter: { softOnion: 7 }, color: '#c98438', area: [10, 100, 130, 90] },
    ],
  },
  'toad-in-the-hole': {
    backdrop: 'mintTiles',
    linen: 'redStripe',
    props: [{ dip: '#7d4018' }],
    vessel: ['bakingDish', 'iron'],
    layers: [
      { base: 'batter', color: '#fadf94' },
      {
        group: [{ base: 'batter', color: '#e2a548', area: [0, 0, 116, 46] }],
        at: [
          [-216, -196],
          [0, -200],
          [216, -196],
          [-216, 196],
          [0, 200],
          [216, 196],
          [-296, -84, 90],
          [-296, 90, 90],
          [296, -84, 90],
          [296, 90, 90],
        ],
      },
      { row: 'sausage', count: 6, from: [-210, 0], to: [210, 0], angle: 80, scale: 1.2 },
      { scatter: { rosemary: 4 } },
    ],
  },
  'pork-schnitzel': {
    backdrop: 'sky',
    linen: 'blueCheck',
    utensil: 'fork',
    props: ['lemonSlice'],
    vessel: ['plate', 'white'],
    layers: [
      { heap: ['cucumber'], area: [70, 156, 150, 92] },
      { scatter: { dill: 6 }, area: [70, 156, 130, 76] },
      { place: 'cutlet', at: [[-16, -64, -16, 1.52]] },
      { place: 'lemonWedge', at: [[-156, 150, 30, 1.25]] },
      { scatter: { saltFlakes: 26, choppedHerbs: 20 }, area: [-16, -64, 180, 100] },
    ],
  },
  'sweet-sour-pork': {
    backdrop: 'teal',
    linen: 'oat',
    utensil: 'chopsticks',
    props: [{ bowl: 'scallion' }],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'rice', color: '#fcf8ee' },
      { base: 'spread', color: '#c9381a', area: [36, 26, 196] },
      { heap: ['pork'], area: [36, 26, 210] },
      { scatter: { pineapple: 11, greenPepper: 12 }, area: [36, 26, 215], scale: 1.12 },
    ],
  },
  'mapo-tofu': {
    backdrop: 'slate',
    linen: 'ticking',
    utensil: 'chopsticks',
    props: [{ bowl: 'scallion' }, 'garlic'],
    vessel: ['patternedPlate', 'blue'],
    layers: [
      { base: 'sauce', color: '#c03612' },
      { scatter: { tofu: 40 }, color: '#fbe6c0', scale: 1.1 },

      { scatter: { mince: 40, chiliFlakes: 60 } },
      { scatter: { scallion: 30 }, area: [0, 0, 190] },
    ],
  },
};
