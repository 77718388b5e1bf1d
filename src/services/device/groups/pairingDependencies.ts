export type PairingDependencies = Record<never, never>;
