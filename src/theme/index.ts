export * from './figureColors';
export * from './fixedColors';
export * from './metrics';
export * from './palettes';
export * from './posterTypography';
export * from './ThemeContext';
export * from './typography';
