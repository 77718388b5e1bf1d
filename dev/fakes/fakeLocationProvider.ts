import type { LocationProvider } from '../../src/services/device/locationProvider';
import type { Coordinates } from '../../src/utils/places/distance';

export type FakeLocationProvider = LocationProvider & {
  isGranted: boolean;
  /** The user's answer to the permission prompt. */
  promptResponse: 'allow' | 'deny';
  promptCount: number;
  position: Coordinates | null;
};

const LANDSTUHL_POSITION = { lat: 49.4195, lon: 7.5585 };

export function createFakeLocationProvider(): FakeLocationProvider {
  return {
    isGranted: false,
    promptResponse: 'allow',
    promptCount: 0,
    position: LANDSTUHL_POSITION,
    async hasPermission() {
      return this.isGranted;
    },
    async requestPermission() {
      if (this.isGranted) return;
      this.promptCount += 1;
      this.isGranted = this.promptResponse === 'allow';
    },
    async getPosition() {
      return this.position;
    },
  };
}
