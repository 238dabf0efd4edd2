export type { ColorRole, Colors, GradientRole } from './colors';
export { palette } from './palette';
export * from './spacing';
export * from './typography';
export * from './useTheme';
