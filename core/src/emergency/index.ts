export * from './emergencyContact';
export * from './emergencyMessage';
export * from './firstSteps';
export * from './rescueNumbers';
export * from './whereabouts';
