export * from './context';
export * from './errors';
export type * from './types';
