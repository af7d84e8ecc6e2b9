export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsAdapter {
  trigger(feedback: HapticFeedback): void;
}
