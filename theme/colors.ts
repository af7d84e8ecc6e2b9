const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  'surface-muted': '#F3EDE4',
  border: '#E8E2DA',
  outline: '#8F847C',
  foreground: '#1C1512',
  'foreground-muted': '#6E635C',
  primary: '#B04E24',
  'primary-subtle': '#FFF0E8',
  'on-primary': '#FFFFFF',
  success: '#536846',
  'success-subtle': '#EDF3EA',
  warning: '#85610A',
  'warning-subtle': '#FFF4D6',
  danger: '#B23636',
  'danger-subtle': '#FDEAEA',
  info: '#386A87',
  'info-subtle': '#E8F2F8',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#17120F',
  surface: '#231C18',
  'surface-muted': '#2E2621',
  border: '#3A312B',
  outline: '#857970',
  foreground: '#F6F0E9',
  'foreground-muted': '#B5AAA1',
  primary: '#EE9268',
  'primary-subtle': '#3A2419',
  'on-primary': '#1C1512',
  success: '#A3BC93',
  'success-subtle': '#232D1E',
  warning: '#E6BF5C',
  'warning-subtle': '#352B10',
  danger: '#F29191',
  'danger-subtle': '#3B1D1D',
  info: '#8DBBD6',
  'info-subtle': '#1B2B35',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
