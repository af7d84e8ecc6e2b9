export * from './colors';
export * from './motion';
export * from './shadows';
export * from './ThemeScope';
export * from './tones';
export * from './typography';
export * from './useNavigationTheme';
