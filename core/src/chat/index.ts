export * from './history';
export * from './limits';
export * from './links';
export * from './types';
