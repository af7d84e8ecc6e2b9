import type { ScenesById } from '../types';

export const BEEF_AND_LAMB_SCENES: ScenesById = {
  'beef-chili': {
    backdrop: 'oak',
    linen: 'blueCheck',
    utensil: 'spoon',
    props: [{ dip: '#fffaf0' }, 'garlic'],
    vessel: ['bowl', 'stone'],
    layers: [
      { base: 'sauce', color: '#b53c16' },
      { scatter: { mince: 130, kidneyBean: 50, tomatoDice: 20 }, scale: 1.15 },
      { place: 'cream', at: [[10, -10, 0, 1.3]] },
      { scatter: { cilantro: 10 }, area: [0, 0, 170] },
    ],
  },
  'beef-stew': {
    backdrop: 'whitewash',
    linen: 'green',
    props: ['carrotCoin', 'thyme'],
    vessel: ['pot', 'red'],
    layers: [
      { base: 'sauce', color: '#682c12' },
      { scatter: { potatoChunk: 16, carrotChunk: 20 } },
      { scatter: { beef: 15 }, color: '#ad6634', scale: 1.1 },
      { scatter: { thyme: 4, choppedHerbs: 36 } },
    ],
  },
  'beef-and-broccoli': {
    backdrop: 'blush',
    linen: 'indigo',
    utensil: 'chopsticks',
    props: [{ bowl: 'sesame' }],
    vessel: ['bowl', 'teal'],
    layers: [
      { base: 'rice', color: '#fcf8ee' },
      { base: 'spread', color: '#66311a', area: [40, 30, 196] },
      { heap: ['beefStrip'], area: [40, 30, 222], scale: 1.15 },
      { scatter: { broccoli: 10 }, area: [40, 30, 232], scale: 1.1 },
      { scatter: { sesame: 90 }, area: [40, 30, 200] },
    ],
  },
  meatballs: {
    backdrop: 'cream',
    linen: 'greenCheck',
    props: ['parmesanWedge', 'basil'],
    vessel: ['skillet', 'iron'],
    layers: [
      { base: 'sauce', color: '#cd3819' },
      { ring: 'meatball', count: 10, radius: 212, scale: 1.08 },
      { ring: 'meatball', count: 4, radius: 88, scale: 1.08 },
      { scatter: { parmesan: 120, basil: 7 } },
    ],
  },
  'beef-stroganoff': {
    backdrop: 'slate',
    linen: 'redStripe',
    utensil: 'fork',
    props: ['parsley', 'mushroom'],
    vessel: ['plate', 'white'],
    layers: [
      { heap: ['eggNoodle'] },
      { base: 'puree', color: '#e2b680', area: [10, 0, 172] },
      { scatter: { mushroom: 12, beefStrip: 13 }, area: [10, 0, 186] },
      { scatter: { mushroom: 6 }, area: [10, 0, 170] },
      { scatter: { choppedHerbs: 50, parsley: 6, blackPepper: 40 }, area: [0, 0, 190] },
    ],
  },
  'steak-chimichurri': {
    backdrop: 'slate',
    linen: 'ticking',
    utensil: 'knife',
    vessel: ['board', 'maple'],
    layers: [
      { scatter: { potatoWedge: 16 }, area: [-110, 156, 270, 110] },
      { place: 'steak', at: [[-40, -84, -8, 1.12]] },
      { scatter: { oil: 18 }, color: '#6f9a26', scale: 1.7, area: [-40, -84, 230, 40] },
      { scatter: { choppedHerbs: 130, chiliFlakes: 20 }, area: [-40, -84, 230, 42] },
      {
        vessel: ['bowl', 'white'],
        group: [
          { base: 'sauce', color: '#64922a' },
          { scatter: { choppedHerbs: 60, chiliFlakes: 16 }, scale: 3 },
        ],
        at: [[236, 146, 0, 0.3]],
      },
    ],
  },
  'shepherds-pie': {
    backdrop: 'forest',
    linen: 'oat',
    utensil: 'spoon',
    props: [{ bowl: 'pea' }],
    vessel: ['bakingDish', 'white'],
    layers: [
      { base: 'sauce', color: '#7a3a18' },
      { scatter: { mince: 160, pea: 70, carrotDice: 60 } },
      { base: 'ridgedMash', color: '#f8dc94', area: [-46, 0, 288, 228, 5] },
    ],
  },
  'lamb-kofta': {
    backdrop: 'clay',
    linen: 'blueStripe',
    props: ['mint'],
    vessel: ['platter', 'stone'],
    layers: [
      {
        place: 'pita',
        at: [
          [-170, -60, 0],
          [-110, 70, 0],
        ],
      },
      { row: 'kofta', count: 4, from: [-100, -140], to: [-30, 140], angle: -16, scale: 1.08 },
      {
        vessel: ['bowl', 'teal'],
        group: [
          { base: 'puree', color: '#fbfaec' },
          { scatter: { choppedHerbs: 30 }, scale: 2.6 },
        ],
        at: [[236, -70, 0, 0.29]],
      },
      { row: 'tomatoWedge', count: 4, from: [270, 60], to: [190, 170], angle: 20, scale: 1.1 },
      { scatter: { choppedHerbs: 50 } },
    ],
  },
  moussaka: {
    backdrop: 'blueTiles',
    linen: 'oat',
    utensil: 'spoon',
    vessel: ['bakingDish', 'terracotta'],
    layers: [
      { base: 'sauce', color: '#a33c1a' },
      { scatter: { mince: 130 } },
      { row: 'eggplant', count: 5, from: [274, -176], to: [274, 176] },
      { row: 'eggplant', count: 5, from: [190, -176], to: [190, 176] },
      { base: 'gratin', color: '#f9e4ac', area: [-74, 0, 264, 234, 7] },
      { scatter: { choppedHerbs: 70 } },
    ],
  },
};
