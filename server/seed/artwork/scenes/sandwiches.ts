import type { ScenesById } from '../types';

export const SANDWICHE_SCENES: ScenesById = {
  'grilled-cheese': {
    backdrop: 'teal',
    linen: 'redCheck',
    utensil: 'knife',
    props: [{ bowl: 'pickle' }],
    vessel: ['plate', 'white'],
    layers: [
      {
        place: 'grilledCheese',
        at: [
          [-34, -84, -14],
          [34, 76, 8],
        ],
      },
      { row: 'pickle', count: 3, from: [150, -170], to: [214, -70], scale: 1.2 },
    ],
  },
  blt: {
    backdrop: 'sky',
    linen: 'redStripe',
    props: ['tomato'],
    vessel: ['board', 'walnut'],
    layers: [
      {
        place: 'blt',
        at: [
          [-140, -66, -10, 1.15],
          [136, 76, 8, 1.15],
        ],
      },
      { place: 'lettuce', at: [[250, -150, -30, 1.2]] },
      {
        place: 'tomatoSlice',
        at: [
          [200, -140],
          [-250, 170],
        ],
      },
    ],
  },
  'croque-monsieur': {
    backdrop: 'marble',
    linen: 'blueStripe',
    utensil: 'fork',
    props: [{ dip: '#d7a62c' }],
    vessel: ['plate', 'blue'],
    layers: [
      { scatter: { arugula: 32 }, area: [130, -70, 150, 180] },
      { place: 'croque', at: [[-46, 30, -14, 1.08]] },
      {
        group: [
          { base: 'gratin', color: '#fbdd8a', area: [0, -32, 186, 150, 5] },
          { scatter: { blackPepper: 50 }, area: [0, -32, 150, 120] },
        ],
        at: [[-40, 26, -14]],
      },
    ],
  },
  'bean-quesadillas': {
    backdrop: 'clay',
    linen: 'indigo',
    props: ['limeSlice'],
    vessel: ['board', 'walnut'],
    layers: [
      {
        place: 'quesadilla',
        at: [
          [-226, -96, -14, 1.1],
          [-40, -104, 8, 1.1],
          [-166, 116, -20, 1.1],
          [30, 104, 4, 1.1],
        ],
      },
      {
        vessel: ['bowl', 'teal'],
        group: [
          { base: 'sauce', color: '#d23c1c' },
          { scatter: { tomatoDice: 12 }, scale: 2.6 },
        ],
        at: [[230, -110, 0, 0.34]],
      },
      {
        place: 'limeWedge',
        at: [
          [236, 90, -30, 1.2],
          [260, 176, 10, 1.2],
        ],
      },
    ],
  },
  'breakfast-burritos': {
    backdrop: 'teal',
    linen: 'mustard',
    vessel: ['board', 'maple'],
    layers: [
      { place: 'burrito', at: [[-90, -130, -10, 1.12]] },
      {
        group: [
          { place: 'wrapEnd', at: [[0, 0]] },
          { heap: ['scrambledEgg'], area: [0, -26, 98, 88], scale: 0.8 },
          { scatter: { blackBean: 13, tomatoDice: 5, cheddar: 5 }, area: [0, -26, 94, 84] },
        ],
        at: [
          [-170, 116, -10],
          [76, 104, 12],
        ],
      },
      {
        vessel: ['bowl', 'white'],
        group: [
          { base: 'sauce', color: '#d23c1c' },
          { scatter: { tomatoDice: 12 }, scale: 2.6 },
        ],
        at: [[260, -60, 0, 0.3]],
      },
    ],
  },
  'hummus-wraps': {
    backdrop: 'sky',
    linen: 'greenCheck',
    props: [{ dip: '#e2c48a' }, 'spinach'],
    vessel: ['plate', 'teal'],
    layers: [
      {
        group: [
          { place: 'wrapEnd', at: [[0, 0]] },
          { base: 'puree', color: '#e2b86c', area: [0, -33, 100, 90] },
          { heap: ['wiltedSpinach'], area: [-36, -64, 66, 54], scale: 0.6, color: '#459238' },
          { heap: ['carrotDice'], area: [44, -60, 54, 52], scale: 0.9 },
          { heap: ['redCabbage'], area: [-38, 4, 62, 52], scale: 0.6 },
          { heap: ['cucumberDice'], area: [42, 4, 54, 50] },
        ],
        at: [
          [-116, -96, -10, 1.05],
          [124, -76, 10, 1.05],
          [-4, 128, 0, 1.05],
        ],
      },
    ],
  },
  'chicken-gyros': {
    backdrop: 'blueTiles',
    linen: 'blueStripe',
    props: [{ dip: '#fbf8ea' }, 'lemonWedge'],
    vessel: ['plate', 'blue'],
    layers: [
      { place: 'pita', at: [[0, 0, 0, 1.66]] },
      { base: 'spread', color: '#fcfaee', area: [0, 0, 180, 196] },
      { ring: 'tomatoWedge', count: 7, radius: 168, angle: -60 },
      { heap: ['chickenStrip'], area: [0, 0, 146, 196] },
      { scatter: { redOnion: 10 }, area: [0, 0, 190] },
      { drizzle: 'zigzag', color: '#fffdf4', width: 11, area: [0, 0, 130, 110] },
      { scatter: { choppedHerbs: 50 }, area: [0, 0, 190] },
    ],
  },
  cheeseburgers: {
    backdrop: 'slate',
    linen: 'redCheck',
    props: [{ dip: '#c5281a' }],
    vessel: ['board', 'maple'],
    layers: [
      {
        group: [
          { place: 'burgerBase', at: [[0, 50]] },
          { place: 'bunTop', at: [[0, -26]] },
        ],
        at: [
          [-160, -40, 0, 1.14],
          [172, 20, 0, 1.14],
        ],
      },
      { row: 'pickle', count: 3, from: [-110, 226], to: [-10, 218] },
    ],
  },
  'pulled-pork': {
    backdrop: 'navy',
    linen: 'redCheck',
    utensil: 'fork',
    vessel: ['board', 'maple'],
    layers: [
      {
        vessel: ['bowl', 'white'],
        group: [{ heap: ['redCabbage'], scale: 2.6, color: '#a3509a' }],
        at: [[-236, 166, 0, 0.28]],
      },
      {
        group: [
          { place: 'bunBottom', at: [[0, 56]] },
          { heap: ['pulledPork'], area: [0, 24, 166, 118], color: '#b0521f' },
          { scatter: { redCabbage: 30 }, area: [0, 0, 160, 110] },
          { place: 'bunTop', at: [[0, -62, 0, 0.92]] },
        ],
        at: [[-140, -80, -6, 1.02]],
      },
      {
        group: [
          { place: 'bunBottom', at: [[0, 6]] },
          { heap: ['pulledPork'], area: [0, -12, 150, 120], color: '#b0521f' },
          { scatter: { redCabbage: 12 }, area: [0, -20, 84, 66] },
        ],
        at: [[170, 84, 0, 1.14]],
      },
    ],
  },
  'beef-tacos': {
    backdrop: 'butter',
    linen: 'indigo',
    props: ['limeSlice', { bowl: 'cheddar' }],
    vessel: ['platter', 'teal'],
    layers: [
      {
        group: [
          { place: 'tacoSide', at: [[8, -22]], color: '#e9b858' },
          { heap: ['mince'], area: [0, -8, 172, 98], scale: 1.3 },
          { scatter: { shreddedLettuce: 20, tomatoDice: 9, cheddar: 14 }, area: [0, -70, 160, 56] },
          { place: 'tacoSide', at: [[0, 34, 0, 0.96]] },
        ],
        at: [
          [-150, -84, -16, 0.95],
          [164, -56, 14, 0.95],
          [-10, 104, -3],
        ],
      },
      {
        place: 'limeWedge',
        at: [
          [250, 130, -40],
          [-262, 110, 40],
        ],
      },
    ],
  },
  'fish-tacos': {
    backdrop: 'blush',
    linen: 'blueStripe',
    props: ['limeSlice', 'cilantro'],
    vessel: ['platter', 'charcoal'],
    layers: [
      {
        group: [
          { place: 'tacoSide', at: [[8, -22]], color: '#e9c584' },
          { heap: ['redCabbage'], area: [0, -26, 184, 112], color: '#a3449c' },
          {
            place: 'whiteFish',
            at: [
              [-90, -34, -34],
              [0, -60, 0],
              [90, -34, 34],
            ],
            color: '#fff4dc',
            scale: 0.95,
          },
          { scatter: { chiliFlakes: 30 }, area: [0, -50, 130, 44] },

          { scatter: { cilantro: 6 }, area: [0, -66, 150, 56] },
          { place: 'tacoSide', at: [[0, 40, 0, 0.95]], color: '#f9e0a4' },
        ],
        at: [
          [-160, -60, -14, 0.95],
          [154, -80, 16, 0.95],
          [14, 104, 3],
        ],
      },
      {
        place: 'limeWedge',
        at: [
          [266, 110, -40],
          [-250, 130, 40],
        ],
      },
    ],
  },
};
