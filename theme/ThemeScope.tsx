import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './colors';

const SchemeContext = createContext<ColorScheme>('light');

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, toRgbChannels(color)]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies `scheme` to the colour classes and to `useColors` of its subtree. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps) {
  return (
    <SchemeContext.Provider value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext.Provider>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}
