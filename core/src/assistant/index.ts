export { detectEmergency } from './detectEmergency';
export { findPassages } from './passages/findPassages';
export type { Passage } from './passages/types';
export { searchContent } from './searchContent';
export { searchGuide } from './searchGuide';
export { searchMountains } from './searchMountains';
