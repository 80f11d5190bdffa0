export * from './gearRule';
