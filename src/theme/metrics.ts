export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
} as const;

export const radius = {
  small: 8,
  tile: 12,
  control: 14,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  chip: 34,
  row: 56,
  /** The title row of a stack or tab header. */
  header: 68,
  avatar: 44,
  icon: 22,
  iconTile: 36,
  floatingButton: 60,
  /** Bottom padding that lets a list's last row scroll clear of a floating button. */
  floatingButtonClearance: 96,
  callControl: 76,
} as const;

/** Durations in milliseconds. */
export const motion = { fast: 120, normal: 200, slow: 320 } as const;

export const opacity = { pressed: 0.8, disabled: 0.45 } as const;

/** Values for the `boxShadow` style. */
export const shadows = { floating: '0 6px 16px rgba(4, 16, 20, 0.22)' } as const;
