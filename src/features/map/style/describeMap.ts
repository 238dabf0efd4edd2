import type { Language } from '@cheap-eats/domain';
import type { Theme } from '@app/theme';
import type { MapStyle } from '@services/mapView';
import { groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { mapColors } from './mapColors';
import { pillImages } from './pillImages';
import { shapeLayers } from './shapeLayers';

/** The whole look of the map, as data that any renderer can draw. */
export function describeMap(theme: Theme, language: Language): MapStyle {
  const colors = mapColors[theme.scheme];
  return {
    background: colors.land,
    streets: [...groundLayers(colors), ...labelLayers(colors, language)],
    shapes: shapeLayers(theme),
    images: pillImages,
  };
}
