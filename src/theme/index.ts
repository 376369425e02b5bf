export * from './metrics';
export * from './surfaces';
export * from './themes';
export * from './typography';
export * from './useTheme';
