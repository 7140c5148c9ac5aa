export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 48,
} as const;

export const radii = { sm: 12, md: 16, lg: 20, xl: 28, pill: 999 } as const;

export const layout = {
  gutter: 16,
  cardGap: 12,
  minTouchSize: 44,
  controlHeight: 52,
  /** Keeps lines readable on tablets and unfolded phones. */
  maxContentWidth: 560,
  tabBarHeight: 64,
  tabBarMargin: 20,
  tabBarMinBottom: 12,
} as const;
