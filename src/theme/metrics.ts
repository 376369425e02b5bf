export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 36,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  field: 13,
  button: 15,
  card: 20,
  sheet: 24,
  footer: 28,
  pill: 999,
} as const;

export const sizes = {
  bar: 8,
  chip: 36,
  touchTarget: 44,
  field: 50,
  button: 52,
  floatingButton: 56,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
} as const;

export const PRESSED_OPACITY = 0.6;
export const TRANSITION_MS = 220;
