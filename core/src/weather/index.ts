export * from './cacheAge';
export * from './forecastSummary';
export * from './formatReading';
export * from './schemas';
export * from './summitOutlook';
export * from './tripForecast';
export * from './types';
export * from './weatherCode';
