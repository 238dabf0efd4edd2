import dark from '@assets/images/pins/dark.png';
import light from '@assets/images/pins/light.png';
import selected from '@assets/images/pins/selected.png';
import type { MapImage } from '@services/mapView';
import { PILL, PILL_HEIGHTS, pillImageSize } from './pillShape';

function pillImage(source: MapImage['source'], pillHeight: number): MapImage {
  const { margin, padding, stretch, pixelRatio } = PILL;
  const { width, height } = pillImageSize(pillHeight);
  const inset = margin + padding;
  return {
    source,
    pixelRatio,
    stretchX: [(width - stretch) / 2, (width + stretch) / 2],
    content: [inset, 0, width - inset, height],
  };
}

/** Both schemes' images are always on the map, so a change of scheme loads nothing. */
export const pillImages = {
  light: pillImage(light, PILL_HEIGHTS.plain),
  dark: pillImage(dark, PILL_HEIGHTS.plain),
  selected: pillImage(selected, PILL_HEIGHTS.selected),
};
