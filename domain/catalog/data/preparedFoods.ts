import { defineFoods } from './defineFoods';

export const PREPARED_FOODS = [
  ...defineFoods(
    {
      category: 'other',
      storage: 'preparedFood',
      unit: 'pack',
      icon: '🍱',
      contains: ['meat', 'fish', 'dairy', 'egg', 'gluten', 'honey'],
    },
    [
      'leftovers',
      ['mashed potatoes, mash', { icon: '🥔', category: 'produce', density: 0.9, contains: ['dairy'] }],
      'ready meal, microwave meal',
      ['sandwich', { icon: '🥪', unit: 'pcs' }],
      ['sushi', { icon: '🍣' }],
      ['quiche', { icon: '🥧', category: 'bakery' }],
      ['sausage rolls', { icon: '🥐', category: 'bakery' }],
      ['pork pie', { icon: '🥧', category: 'meat' }],
      ['scotch eggs', { icon: '🥚', category: 'meat' }],
      ['potato salad', { icon: '🥗', category: 'produce' }],
      ['pasta salad', { icon: '🥗', category: 'produce' }],
      ['coleslaw', { icon: '🥗', category: 'produce', contains: ['egg', 'dairy'] }],
      ['chicken salad', { icon: '🥗', category: 'meat' }],
      ['baby food', { icon: '🍼', storage: 'highAcidCan' }],
      ['baby formula, infant formula', { icon: '🍼', storage: 'dryGoods' }],
    ],
  ),
];
