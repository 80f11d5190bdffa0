export * from './checkpointMinutes';
export * from './distance';
export * from './hikingTime';
export * from './nearestCheckpoint';
export * from './routeShape';
