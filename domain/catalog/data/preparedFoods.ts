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
      ['sushi, sushi rolls, california rolls', { icon: '🍣' }],
      ['quiche', { icon: '🥧', category: 'bakery' }],
      ['meat pie, steak pie, beef pie, pasties, cornish pasties', { icon: '🥧', category: 'meat' }],
      ['fish pie', { icon: '🥧', category: 'seafood' }],
      ['meatloaf, meat loaf', { icon: '🥩', category: 'meat' }],
      ['lunch kit, lunchables', { category: 'meat' }],
      ['egg salad', { icon: '🥗', category: 'dairy' }],
      ['tuna salad', { icon: '🥗', category: 'seafood' }],
      ['sausage rolls', { icon: '🥐', category: 'bakery' }],
      ['pork pie', { icon: '🥧', category: 'meat' }],
      ['scotch eggs', { icon: '🥚', category: 'meat' }],
      ['potato salad', { icon: '🥗', category: 'produce' }],
      ['pasta salad, macaroni salad', { icon: '🥗', category: 'produce' }],
      ['coleslaw, cole slaw', { icon: '🥗', category: 'produce', contains: ['egg', 'dairy'] }],
      ['chicken salad', { icon: '🥗', category: 'meat' }],
      ['baby food', { icon: '🍼', storage: 'highAcidCan' }],
      ['baby formula, infant formula', { icon: '🍼', storage: 'dryGoods' }],
    ],
  ),
];
