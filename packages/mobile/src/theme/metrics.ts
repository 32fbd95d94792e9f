// Sizes in points.

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  chip: 12,
  control: 16,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

/** Minimum heights of touch targets. */
export const targets = {
  minimum: 48,
  button: 56,
  large: 72,
  voice: 88,
} as const;
