import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticEffect, Haptics} from '../services/device';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const createHaptics = (): Haptics => ({
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
});
