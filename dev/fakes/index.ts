export { createFakeAdapters } from './createFakeAdapters';
