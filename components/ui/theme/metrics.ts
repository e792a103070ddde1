export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  input: 12,
  control: 14,
  button: 18,
  card: 20,
  tabBar: 24,
  header: 28,
  sheet: 32,
  full: 999,
} as const;

export const sizes = {
  chip: 36,
  touchTarget: 44,
  input: 48,
  button: 52,
  quickAction: 56,
  tabBar: 66,
  option: 72,
} as const;

export const motion = { durationMs: 200, pressScale: 0.98 } as const;
