export * from './calendarDate';
export * from './formatTime';
export * from './timeZone';
