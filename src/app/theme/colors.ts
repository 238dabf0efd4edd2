import { palette } from './palette';

const shared = {
  onPrimary: palette.white,
  translucentFill: 'rgba(255, 255, 255, 0.14)',
  translucentLine: 'rgba(255, 255, 255, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const light = {
  ...shared,
  /** For text and icons. A filled shape takes `primaryFill`. */
  primary: palette.crimson,
  primaryFill: palette.crimson,
  primaryTint: palette.blush,
  page: palette.rice,
  card: palette.white,
  track: palette.oat,
  thumb: palette.white,
  line: palette.linen,
  /** The edge of a control, which needs more contrast than a divider. */
  controlLine: palette.stone,
  text: palette.ink,
  quietText: palette.taupe,
  positive: palette.matcha,
  warning: palette.amber,
  warningTint: palette.custard,
  inverse: palette.black,
  onInverse: palette.white,
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

export const lightColors: Colors = light;

export const darkColors: Colors = {
  ...shared,
  primary: palette.salmon,
  primaryFill: palette.cherry,
  primaryTint: palette.plum,
  page: palette.night,
  card: palette.espresso,
  track: palette.cocoa,
  thumb: palette.night,
  line: palette.bark,
  controlLine: palette.stone,
  text: palette.cream,
  quietText: palette.ash,
  positive: palette.mint,
  warning: palette.honey,
  warningTint: palette.caramel,
  inverse: palette.white,
  onInverse: palette.black,
};

export type GradientRole = 'brand' | 'header' | 'button';
export type Gradients = Record<GradientRole, readonly string[]>;

export const lightGradients: Gradients = {
  brand: [palette.coral, palette.crimson, palette.maroon],
  header: [palette.scarlet, palette.crimson, palette.wine],
  button: [palette.scarlet, palette.crimson, palette.wine],
};

export const darkGradients: Gradients = {
  ...lightGradients,
  header: [palette.brick, palette.wine, palette.oxblood],
};
