const { PALETTES } = require('./theme/colors');
const { FONT_FAMILIES, FONT_SIZES } = require('./theme/typography');

// ThemeScope assigns these variables, so one class serves both colour schemes.
const tokenColors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{adapters,components,navigation,screens,theme}/**/*.{ts,tsx}', './dev/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent', black: '#000000', white: '#FFFFFF' },
    extend: {
      fontFamily: FONT_FAMILIES,
      fontSize: FONT_SIZES,
      borderRadius: { card: '20px', input: '14px', badge: '10px' },
      spacing: { 13: '52px' },
    },
  },
};
