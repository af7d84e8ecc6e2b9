import { clsx } from 'clsx';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { PALETTES, useScheme, type ColorToken, type Palette } from '../theme';

interface VariantStyle {
  className: string;
  color?: ColorToken;
  /** Large headings scale less than body text, as the system's own do. */
  maxScale?: number;
}

const VARIANTS = {
  timer: { className: 'font-serif text-timer', maxScale: 1.3 },
  display: { className: 'font-serif text-display', maxScale: 1.3 },
  title: { className: 'font-serif text-title', maxScale: 1.5 },
  headline: { className: 'font-serif text-headline', maxScale: 1.7 },
  section: { className: 'font-serif text-section', maxScale: 1.8 },
  card: { className: 'font-serif text-card' },
  body: { className: 'font-sans text-body' },
  bodyMedium: { className: 'font-sans-medium text-body' },
  bodyStrong: { className: 'font-sans-semibold text-body' },
  button: { className: 'font-sans-bold text-body' },
  caption: { className: 'font-sans text-caption', color: 'foreground-muted' },
  captionStrong: { className: 'font-sans-semibold text-caption' },
  label: { className: 'font-sans-bold text-label' },
  overline: { className: 'font-sans-bold text-label uppercase tracking-[0.5px]', color: 'foreground-muted' },
  tab: { className: 'font-sans-semibold text-tab' },
} satisfies Record<string, VariantStyle>;

function createColorStyles(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [token, { color }]);
  return StyleSheet.create<Record<ColorToken, TextStyle>>(Object.fromEntries(entries));
}

const COLOR_STYLES = { light: createColorStyles(PALETTES.light), dark: createColorStyles(PALETTES.dark) };

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, className, style, ...textProps }: TextProps) {
  const colorStyles = COLOR_STYLES[useScheme()];
  const variantStyle: VariantStyle = VARIANTS[variant];
  const colorStyle = colorStyles[color ?? variantStyle.color ?? 'foreground'];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale}
      {...textProps}
      className={clsx(variantStyle.className, className)}
      style={style ? [colorStyle, style] : colorStyle}
    />
  );
}
