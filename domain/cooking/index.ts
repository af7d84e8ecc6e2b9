export * from './review';
export * from './timers';
