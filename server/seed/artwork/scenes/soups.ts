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
      { scatter: { oil: 8, blackPepper: 60 } },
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
};
