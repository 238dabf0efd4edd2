import type { ImageEntry } from '@rnmapbox/maps';
import { Platform } from 'react-native';
import { stretchOf, type MapImage, type MapStyle } from '../../mapView';

function mapboxImage(image: MapImage): ImageEntry {
  // Mapbox wants pixels. The library multiplies by `scale` on iOS, and not on Android.
  const factor = Platform.OS === 'ios' ? 1 : image.pixelRatio;
  return {
    image: image.source,
    scale: image.pixelRatio,
    ...stretchOf(image, factor),
  };
}

export const mapboxImages = (images: MapStyle['images']) =>
  Object.fromEntries(
    Object.entries(images).map(([name, image]) => [name, mapboxImage(image)]),
  );
