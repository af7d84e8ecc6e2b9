import type { ScenesById } from '../types';

export const PASTA_SCENES: ScenesById = {
  'spaghetti-pomodoro': {
    backdrop: 'sage',
    linen: 'redStripe',
    utensil: 'brassFork',
    props: ['tomato', 'basil'],
    vessel: ['plate', 'white'],
    layers: [
      { noodles: 'nest', color: '#f6bf5e', width: 11, area: [0, 0, 250] },
      { base: 'spread', color: '#d0361a', area: [0, 0, 128] },
      { scatter: { tomatoDice: 26 }, area: [0, 0, 205], scale: 1.15 },
      { scatter: { parmesan: 90, blackPepper: 40 }, area: [0, 0, 160] },
      { place: 'basilSprig', at: [[0, -6]] },
      { scatter: { basil: 3 }, area: [0, 0, 250], scale: 0.8 },
    ],
  },
};
