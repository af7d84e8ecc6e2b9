export * from './itemText';
export { removeListMarker, splitLines } from './lines';
export { parseQuantityInput } from './numbers';
export { MEASURES } from './measures';
