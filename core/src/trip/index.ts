export * from './readiness';
export * from './tripDates';
export * from './types';
