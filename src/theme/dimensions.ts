export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  hero: 22,
  card: 18,
  button: 16,
  field: 14,
  tile: 12,
  badge: 8,
  bar: 4,
  full: 999,
} as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.22)',
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
