import { moderateScale } from 'react-native-size-matters';

/** A size that follows the phone's width, gently. */
export const scaled = (points: number) =>
  Math.round(moderateScale(points, 0.2));

export const spacing = {
  hair: 2,
  xs: scaled(4),
  sm: scaled(8),
  md: scaled(12),
  lg: scaled(16),
  xl: scaled(24),
  xxl: scaled(32),
};

export const radius = { field: 14, card: 18, sheet: 26, pill: 999 };

export const TOUCH_TARGET = 44;

export const floatingShadow = {
  boxShadow: '0 2px 10px rgba(36, 24, 26, 0.18)',
};
