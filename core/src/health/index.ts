export * from './evaluateHealth';
export * from './types';
