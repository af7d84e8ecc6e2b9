export * from './clients';
export * from './rows';
export * from './server';
