/** A pill image's measures, in points. The margin holds its shadow. */
export const PILL = { margin: 6, padding: 10, stretch: 4, pixelRatio: 3 };

export const PILL_HEIGHTS = { plain: 28, selected: 36 };

export const pillImageSize = (height: number) => ({
  width: height + PILL.stretch + 2 * PILL.margin,
  height: height + 2 * PILL.margin,
});
