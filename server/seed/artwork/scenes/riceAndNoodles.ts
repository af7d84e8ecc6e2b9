import type { ScenesById } from '../types';

export const RICE_AND_NOODLE_SCENES: ScenesById = {
  'salmon-rice-bowl': {
    backdrop: 'blush',
    linen: 'oat',
    utensil: 'chopsticks',
    props: [{ dip: '#4a2412' }, 'edamame'],
    vessel: ['bowl', 'charcoal'],
    layers: [
      { base: 'rice', color: '#fcf8ee' },
      { row: 'cucumber', count: 5, from: [-130, -176], to: [-210, 30], scale: 1.3 },
      { heap: ['edamame'], area: [-96, 168, 104, 92] },
      { row: 'avocadoSlice', count: 6, from: [-10, -180], to: [150, -124], angle: -66, scale: 1.1 },
      { place: 'salmon', at: [[84, 66, -42, 1.25]] },
      { scatter: { scallion: 10, sesame: 44 }, area: [84, 60, 110] },
      { scatter: { sesame: 40 }, color: '#2b2422' },
    ],
  },
};
