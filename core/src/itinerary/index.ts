export * from './tripSchedule';
