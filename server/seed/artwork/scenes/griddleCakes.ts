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
};
