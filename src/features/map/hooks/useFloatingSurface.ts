import { floatingShadow, useTheme } from '@app/theme';

/** A shadow does not show on the dark map, so there an edge does its job. */
export function useFloatingSurface() {
  const { scheme, colors } = useTheme();
  const edge = { boxShadow: `0 0 0 1px ${colors.line}` };
  return {
    backgroundColor: colors.card,
    ...(scheme === 'dark' ? edge : floatingShadow),
  };
}
