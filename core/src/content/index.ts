export * from './catalog';
export * from './readingTime';
export * from './types';
export * from './mountainConditions';
