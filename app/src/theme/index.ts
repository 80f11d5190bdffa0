export * from './colors';
export * from './createStyleHook';
export * from './layout';
export * from './navigationThemes';
export * from './typography';
