export * from './catalog';
export * from './categories';
export * from './dates';
export * from './limits';
export * from './names';
export * from './quantities';
export * from './recipes';
export * from './text';
