import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback, HapticsAdapter } from '../haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const nativeHaptics: HapticsAdapter = {
  trigger: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
