export type MoneyDependencies = Record<never, never>;
