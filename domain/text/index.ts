export * from './itemText';
export { parseQuantityInput } from './numbers';
export { MEASURES } from './measures';
