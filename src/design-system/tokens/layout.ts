export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
  giant: 48,
  gutter: 20,
} as const;

export const radii = {
  chip: 8,
  row: 12,
  button: 12,
  bubble: 14,
  card: 16,
  bar: 16,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  control: 50,
  controlSmall: 38,
  chip: 34,
  chipSmall: 24,
  bar: 58,
  tabBar: 62,
  iconSmall: 16,
  icon: 20,
  iconLarge: 22,
  avatarSmall: 40,
  avatar: 52,
  avatarLarge: 104,
} as const;

/** Values of the `boxShadow` style. */
export const lightShadows = { floating: '0px 4px 12px rgba(20, 24, 58, 0.08)' };
export const darkShadows = { floating: '0px 4px 12px rgba(0, 0, 0, 0.4)' };
