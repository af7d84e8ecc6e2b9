import type { ScenesById } from '../types';

export const EGG_SCENES: ScenesById = {
  shakshuka: {
    backdrop: 'sand',
    linen: 'redStripe',
    props: ['baguette', { bowl: 'feta' }],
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
};
