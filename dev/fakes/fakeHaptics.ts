import type { Haptics } from '../../src/services/device/haptics';

export type FakeHaptics = Haptics & { impactCount: number };

export function createFakeHaptics(): FakeHaptics {
  return {
    impactCount: 0,
    playLightImpact() {
      this.impactCount += 1;
    },
  };
}
