import type { ScenesById } from '../types';

export const BAKE_SCENES: ScenesById = {
  'blueberry-muffins': {
    backdrop: 'sky',
    linen: 'blueCheck',
    props: ['blueberry'],
    vessel: ['muffinTin', 'charcoal'],
    layers: [
      {
        group: [
          { place: 'muffin', at: [[0, 0, 0, 1.06]] },
          { scatter: { oil: 6 }, color: '#65357a', scale: 1.7, area: [0, 0, 84] },
          { scatter: { blueberry: 7 }, area: [0, 0, 84], scale: 0.9 },
        ],
        at: [
          [-238, -122],
          [0, -128],
          [238, -120],
          [-236, 124],
          [2, 120],
          [240, 126],
        ],
      },
    ],
  },
  'banana-bread': {
    backdrop: 'sage',
    linen: 'redStripe',
    utensil: 'knife',
    props: [{ bowl: 'walnut' }],
    vessel: ['platter', 'white'],
    layers: [
      {
        group: [
          { place: 'loaf', at: [[0, 0]] },
          { scatter: { walnut: 12 }, area: [0, -26, 180, 96, 5] },
        ],
        at: [[-120, 6, -76, 1.05]],
      },
      {
        group: [
          { place: 'loafSlice', at: [[0, 0]] },
          { scatter: { choppedWalnut: 9 }, area: [0, -8, 84, 66] },
        ],
        at: [
          [170, -104, -8, 1.12],
          [190, 112, 10, 1.12],
        ],
      },
    ],
  },
  'lemon-drizzle-cake': {
    backdrop: 'sky',
    linen: 'yellowCheck',
    utensil: 'knife',
    props: ['lemonSlice'],
    vessel: ['board', 'walnut'],
    layers: [
      {
        group: [
          { place: 'loaf', at: [[0, 0]], color: '#eab952' },
          { base: 'puree', color: '#fffaea', area: [0, -26, 178, 88, 5] },
          { row: 'lemonSlice', count: 3, from: [-106, -26], to: [106, -26], scale: 0.95 },
          { scatter: { zest: 26 }, area: [0, -26, 170, 84, 5] },
        ],
        at: [[-130, -50, -14, 1.05]],
      },
      {
        place: 'loafSlice',
        at: [
          [214, -70, 8, 1.05],
          [130, 136, -6, 1.08],
        ],
        color: '#fae084',
      },
    ],
  },
  'chocolate-chip-cookies': {
    backdrop: 'teal',
    linen: 'redStripe',
    props: [{ bowl: 'chocolateChunk' }],
    vessel: ['sheetPan', 'steel'],
    layers: [
      {
        group: [
          { place: 'cookie', at: [[0, 0, 0, 1.08]] },
          { scatter: { chocolateChunk: 10, saltFlakes: 7 }, area: [0, 0, 96] },
        ],
        at: [
          [-232, -120],
          [0, -126, 50],
          [234, -116, 100],
          [-228, 122, 150],
          [4, 116, 200],
          [236, 124, 250],
        ],
      },
    ],
  },
  'oatmeal-cookies': {
    backdrop: 'butter',
    linen: 'ticking',
    props: [{ bowl: 'raisin' }],
    vessel: ['rack', 'terracotta'],
    layers: [
      {
        group: [
          { place: 'cookie', at: [[0, 0, 0, 1.08]], color: '#cc9450' },
          { scatter: { oat: 44, raisin: 10 }, area: [0, 0, 100] },
        ],
        at: [
          [-234, -122],
          [0, -116, 50],
          [236, -126, 100],
          [-230, 118, 150],
          [2, 126, 200],
          [234, 120, 250],
        ],
      },
    ],
  },
  'fudgy-brownies': {
    backdrop: 'rose',
    linen: 'oat',
    utensil: 'knife',
    props: ['chocolateChunk'],
    vessel: ['sheetPan', 'steel'],
    layers: [
      {
        group: [{ row: 'brownie', count: 4, from: [-246, 0], to: [246, 0] }],
        at: [
          [0, -158],
          [0, 0],
          [0, 158],
        ],
      },
      { scatter: { saltFlakes: 50 } },
    ],
  },
  scones: {
    backdrop: 'mintTiles',
    linen: 'pink',
    utensil: 'knife',
    props: [{ dip: '#b81c2c' }, { dip: '#fff6dc' }],
    vessel: ['patternedPlate', 'pink'],
    layers: [
      {
        place: 'scone',
        at: [
          [-130, -90],
          [56, -146],
          [160, 10],
        ],
        scale: 1.05,
      },
      {
        group: [
          { place: 'scone', at: [[0, 0]], color: '#fae9bc' },
          { place: 'jam', at: [[0, -20, 0, 1.25]] },
          { place: 'cream', at: [[4, -26, 0, 0.8]] },
        ],
        at: [
          [-128, 110],
          [56, 162],
        ],
      },
    ],
  },
  shortbread: {
    backdrop: 'forest',
    linen: 'redCheck',
    vessel: ['plate', 'blue'],
    layers: [
      { place: 'shortbread', at: [[0, 0, 8, 1.04]] },
      { scatter: { saltFlakes: 170 }, area: [0, 0, 230], scale: 0.6 },
    ],
  },
  'cinnamon-rolls': {
    backdrop: 'sky',
    linen: 'oat',
    utensil: 'knife',
    props: [{ dip: '#fffaf0' }],
    vessel: ['bakingDish', 'red'],
    layers: [
      { base: 'sauce', color: '#8a4618' },
      {
        group: [
          { place: 'cinnamonRoll', at: [[0, 0]] },
          { drizzle: 'zigzag', color: '#fffaf0', width: 8, area: [0, 0, 84, 60] },
        ],
        at: [
          [-224, -118],
          [0, -118, 90],
          [224, -118, 180],
          [-224, 118, 270],
          [0, 118],
          [224, 118, 90],
        ],
      },
    ],
  },
  'rosemary-focaccia': {
    backdrop: 'slate',
    linen: 'redStripe',
    props: [{ dip: '#cfb030' }],
    vessel: ['sheetPan', 'steel'],
    layers: [
      { base: 'batter', color: '#f0c46c', area: [0, 0, 346, 240, 9] },
      { scatter: { dimple: 60 }, area: [0, 0, 330, 226, 9] },
      { scatter: { rosemary: 16 }, scale: 0.7 },
      { scatter: { saltFlakes: 130 } },
    ],
  },
};
