export type { ColorRole, GradientRole } from './colors';
export * from './spacing';
export * from './typography';
export * from './useTheme';
