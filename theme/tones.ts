import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

/** A tinted background and the text colour that is legible on it. */
export const TONES: Record<Tone, { className: string; color: ColorToken }> = {
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted' },
  primary: { className: 'bg-primary-subtle', color: 'primary' },
  success: { className: 'bg-success-subtle', color: 'success' },
  warning: { className: 'bg-warning-subtle', color: 'warning' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  info: { className: 'bg-info-subtle', color: 'info' },
};
