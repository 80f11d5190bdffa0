export * from './characters';
export * from './formatText';
export * from './validateName';
