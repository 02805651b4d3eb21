export * from './colors';
export * from './font-assets';
export * from './hooks';
export * from './metrics';
export * from './typography';
