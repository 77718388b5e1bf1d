export type Haptics = { playLightImpact(): void };
