import type { ScenesById } from '../types';

export const CHICKEN_SCENES: ScenesById = {
  'roast-chicken': {
    backdrop: 'oak',
    linen: 'blueStripe',
    utensil: 'knife',
    props: ['garlic'],
    vessel: ['bakingDish', 'blue'],
    layers: [
      { base: 'broth', color: '#8a4a1a' },
      { scatter: { roastPotato: 16 }, area: [-236, 0, 116, 240, 5] },
      { scatter: { roastPotato: 16 }, area: [236, 0, 116, 240, 5] },
      {
        place: 'lemonSlice',
        at: [
          [-220, 150],
          [216, -150],
          [240, 110],
        ],
        scale: 1.1,
      },
      { place: 'wholeChicken', at: [[0, -12, 0, 1.08]] },
      {
        place: 'thyme',
        at: [
          [-230, -90, 60, 1.3],
          [220, -10, -40, 1.3],
          [10, -70, -60, 1.1],
        ],
      },
    ],
  },
  'teriyaki-chicken': {
    backdrop: 'sage',
    linen: 'indigo',
    utensil: 'chopsticks',
    props: [{ bowl: 'sesame' }],
    vessel: ['bowl', 'charcoal'],
    layers: [
      { base: 'rice', color: '#fcf8ee' },
      { heap: ['broccoli'], area: [-110, -130, 150, 120], scale: 1.1 },
      { place: 'saucePool', at: [[50, 70, 0, 1.5]] },
      {
        row: 'chickenStrip',
        count: 8,
        from: [-96, 150],
        to: [180, -24],
        angle: 58,
        color: '#ad5a1e',
        scale: 1.65,
      },
      { scatter: { sesame: 80 }, area: [44, 64, 150] },
    ],
  },
  'chicken-fajitas': {
    backdrop: 'teal',
    linen: 'mustard',
    props: ['limeSlice'],
    vessel: ['sheetPan', 'steel'],
    layers: [
      { heap: ['redPepperStrip', 'yellowPepperStrip', 'redOnion'], area: [-70, 0, 286, 246, 6], scale: 1.2 },
      { scatter: { chickenStrip: 18 }, area: [-70, 0, 290, 246, 6], scale: 1.1 },
      {
        place: 'tortilla',
        at: [
          [236, -110, 0, 0.9],
          [246, -70, 0, 0.9],
          [240, -30, 0, 0.9],
        ],
      },
      {
        place: 'limeWedge',
        at: [
          [290, 180, -20, 1.1],
          [190, 196, 30, 1.1],
        ],
      },
    ],
  },
  'chicken-parmesan': {
    backdrop: 'marble',
    linen: 'redCheck',
    utensil: 'fork',
    props: ['basil'],
    vessel: ['bakingDish', 'white'],
    layers: [
      { base: 'sauce', color: '#c9361a' },
      {
        group: [
          { place: 'cutlet', at: [[0, 0]] },
          { base: 'spread', color: '#d23c1c', area: [0, 0, 104, 60] },
          {
            place: 'meltedMozzarella',
            at: [
              [-32, 0],
              [36, 2, 80, 0.95],
            ],
          },
          { place: 'basil', at: [[6, -6, -30]] },
        ],
        at: [
          [-166, -116, -12],
          [166, -112, -8],
          [-164, 116, -10],
          [168, 116, -14],
        ],
      },
      { scatter: { parmesan: 70 } },
    ],
  },
  'honey-mustard-chicken': {
    backdrop: 'forest',
    linen: 'oat',
    props: [{ dip: '#dba52a' }],
    vessel: ['sheetPan', 'steel'],
    layers: [
      { scatter: { oil: 18 }, scale: 3, color: '#d08a26' },
      { scatter: { roastPotato: 36 }, color: '#f8d27c' },
      { scatter: { roastCarrot: 18 }, area: [0, 0, 390, 280, 9] },
      {
        place: 'chickenThigh',
        at: [
          [-214, -104, 20],
          [6, -100, -30],
          [222, -90, 200],
          [-110, 112, -20],
          [130, 108, 170],
        ],
        color: '#d6801f',
      },
      { scatter: { blackPepper: 90 } },
    ],
  },
  'chicken-pot-pie': {
    backdrop: 'sky',
    linen: 'redStripe',
    utensil: 'spoon',
    props: ['carrotCoin', { bowl: 'pea' }],
    vessel: ['pot', 'blue'],
    layers: [
      { base: 'soup', color: '#dcae5e' },
      { place: 'pieLid', at: [[0, 0, 12]] },
      { scatter: { saltFlakes: 30, blackPepper: 30 }, area: [0, 0, 240] },
    ],
  },
  'chicken-adobo': {
    backdrop: 'mintTiles',
    linen: 'oat',
    utensil: 'spoon',
    props: ['garlic', 'bayLeaf'],
    vessel: ['bowl', 'white'],
    layers: [
      { base: 'broth', color: '#6b3414' },
      { base: 'rice', color: '#fcf8ee', area: [-104, -84, 160, 168] },
      {
        place: 'chickenThigh',
        at: [
          [140, -70, 60],
          [-40, 160, 10],
          [110, 100, -30, 1.05],
        ],
        color: '#b9682a',
      },
      {
        place: 'bayLeaf',
        at: [
          [60, 10, -40],
          [186, 30, 70],
        ],
      },
      { scatter: { scallion: 26, blackPepper: 40 }, area: [40, 40, 190] },
    ],
  },
  'cashew-chicken': {
    backdrop: 'clay',
    linen: 'ticking',
    props: [{ bowl: 'cashew' }, { bowl: 'rice' }],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'sauce', color: '#7f4018' },
      { heap: ['chicken', 'chicken', 'redPepper'], scale: 1.1 },
      { scatter: { redPepper: 10, cashew: 26, scallion: 32 } },
    ],
  },
};
