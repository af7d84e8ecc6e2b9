export * from './demand';
export * from './slots';
