import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../device/haptics';

export const nativeHaptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
