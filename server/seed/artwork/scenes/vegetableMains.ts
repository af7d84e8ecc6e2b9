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
};
