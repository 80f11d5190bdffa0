export { detectEmergency } from './detectEmergency';
export { searchContent } from './searchContent';
export { searchGuide } from './searchGuide';
export { searchMountains } from './searchMountains';
