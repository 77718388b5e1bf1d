export type ContentDependencies = Record<never, never>;
