import type { BundledProduct } from './definition';

export const SPICES_PRODUCTS: BundledProduct[] = [
  ['0011110117441', 'Cajun seasoning', 'cajun seasoning'],
  ['0052100010700', 'Cajun seasoning', 'cajun seasoning'],
  ['0052100020174', 'Celery salt', 'celery salt'],
  ['0011110117496', 'Chili powder', 'chili powder'],
  ['0052100004280', 'Chili powder', 'chili powder'],
  ['0079893411163', 'Curry powder', 'curry powder'],
  ['0039000081504', 'Fajita seasoning', 'taco seasoning'],
  ['0011110018410', 'Garlic salt', 'garlic salt'],
  ['0011110610430', 'Garlic salt', 'garlic salt'],
  ['0021500074506', 'Lemon pepper', 'lemon pepper'],
  ['0052100020327', 'Paprika', 'paprika'],
  ['0070038303022', 'Poultry seasoning', 'poultry seasoning'],
  ['0011110903426', 'Sea salt', 'sea salt'],
  ['0021500806206', 'Seasoned salt', 'seasoned salt'],
  ['0052100020389', 'Seasoned salt', 'seasoned salt'],
  ['0079893411323', 'Sesame seeds', 'sesame seeds'],
  ['0052100550336', 'Smoked paprika', 'smoked paprika'],
  ['0052100049717', 'Steak seasoning', 'steak seasoning'],
];
