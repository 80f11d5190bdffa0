// A separate entry point, so that the full-text index stays out of the app's bundle.
export { findPassages } from './src/assistant/passages/findPassages';
export type { Passage } from './src/assistant/passages/types';
