export * from './distance';
export * from './hikingTime';
export * from './routeShape';
