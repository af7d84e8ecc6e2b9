import type { Food } from '../types';
import { DAIRY } from './dairy';
import { FRUIT } from './fruit';
import { VEGETABLES } from './vegetables';

export const FOODS: readonly Food[] = [...DAIRY, ...FRUIT, ...VEGETABLES];
