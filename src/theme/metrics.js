export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  cardPadding: 14,
  cardGap: 10,
};

export const radii = {
  iconSquare: 11,
  control: 12,
  card: 14,
  summary: 18,
  sheet: 24,
  full: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 48,
  chip: 36,
  iconSquare: 40,
};
