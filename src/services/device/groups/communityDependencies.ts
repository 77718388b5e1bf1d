export type CommunityDependencies = Record<never, never>;
