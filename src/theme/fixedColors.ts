// Colours that are the same in the light and dark schemes.

export const tabBarColors = {
  capsule: '#151518',
  capsuleBorder: '#34343A',
  indicator: '#333336',
  indicatorBorder: '#5A5A60',
  activeText: '#FFFFFF',
  inactiveText: '#B0B0B5',
  shadow: 'rgba(0, 0, 0, 0.24)',
} as const;

/** Start and end colour of each tier's badge. */
export const badgeGradients = {
  bronze: ['#E8A872', '#A5602B'],
  silver: ['#E6EBF0', '#8D99A6'],
  gold: ['#FFE07A', '#D19412'],
  platinum: ['#BDF3EA', '#4BA89B'],
  diamond: ['#C4D4FF', '#7468F0'],
} as const;

export const badgeColors = { stroke: '#1B1D22', rim: '#FFFFFF' } as const;

export const posterColors = {
  glow: '#1C62B5',
  background: '#0D2D52',
  edge: '#050F1C',
  text: '#FFFFFF',
  textSecondary: '#BBD7FB',
  flameGradient: ['#FFB23D', '#F4511E'],
  flameCoreGradient: ['#FFF6CC', '#FFD04D'],
} as const;
