export * from './itemLists';
export { findItemProblem, parseItemText, type ItemProblem, type ParsedItem } from './itemText';
export { removeListMarker, splitLines } from './lines';
export { parseQuantityInput } from './numbers';
export { MEASURES } from './measures';
