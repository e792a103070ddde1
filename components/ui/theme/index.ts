export * from './appearance';
export * from './metrics';
export * from './ThemeContext';
export * from './themes';
export * from './typography';
