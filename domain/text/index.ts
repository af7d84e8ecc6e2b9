export * from './itemText';
export { parseQuantityInput } from './numbers';
