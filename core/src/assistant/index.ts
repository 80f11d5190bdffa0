export { detectEmergency } from './detectEmergency';
export { findPassages } from './findPassages';
export type { Passage } from './passages';
export { searchContent } from './searchContent';
export { searchGuide } from './searchGuide';
export { searchMountains } from './searchMountains';
