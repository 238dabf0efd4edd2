import type { LatLng } from '@cheap-eats/domain';
import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import {
  BackgroundLayer,
  Camera,
  Images,
  MapView,
  ShapeSource,
  VectorSource,
} from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  ANCHOR_LAYER_ID,
  BACKGROUND_LAYER_ID,
  baseStyle,
  MAX_ZOOM,
  MIN_ZOOM,
  placeIdsOf,
  type MapStyle,
  type MapViewProps,
} from '../../mapView';
import { mapboxImages } from './mapboxImages';
import { mapboxLayer } from './mapboxLayer';
import { useMapboxCamera } from './useMapboxCamera';

const LOGO_LEFT = 14;
const LOGO_WIDTH = 92;

/** Where each build puts assets/glyphs. */
const glyphFolderUrl = () =>
  Platform.OS === 'ios'
    ? encodeURI(`file://${MainBundlePath}/glyphs`)
    : 'asset://glyphs';

const toLatLng = ([lng = 0, lat = 0]: Position): LatLng => ({ lat, lng });

const toElements = ({ background, streets, shapes, images }: MapStyle) => ({
  background: { backgroundColor: background },
  streets: streets.map(layer => mapboxLayer(layer, ANCHOR_LAYER_ID)),
  shapes: shapes.map(layer => mapboxLayer(layer)),
  images: mapboxImages(images),
});

const MapboxView = (props: MapViewProps) => {
  const { mapStyle, tiles, bottomInset: bottom } = props;
  const camera = useMapboxCamera(props.target, props.focused);
  const elements = useMemo(() => toElements(mapStyle), [mapStyle]);
  // A new style would take every source and layer off the map and put it back.
  const [styleJSON] = useState(() =>
    JSON.stringify(baseStyle(glyphFolderUrl(), mapStyle.background)),
  );

  return (
    <MapView
      aria-label={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: LOGO_LEFT }}
      attributionPosition={{ bottom, left: LOGO_LEFT + LOGO_WIDTH }}
      onDidFinishLoadingStyle={camera.onLoaded}
      onDidFinishLoadingMap={camera.onLoaded}
      onPress={({ geometry }) =>
        props.onPress(toLatLng(geometry.coordinates), [])
      }
      onLongPress={({ geometry }) =>
        props.onLongPress(toLatLng(geometry.coordinates))
      }
      onMapIdle={({ properties: { center, zoom } }) => {
        if (!camera.isMoveWaiting()) {
          props.onCameraIdle({ center: toLatLng(center), zoom });
        }
      }}
    >
      <Camera
        ref={camera.ref}
        defaultSettings={camera.defaultSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={elements.images} />
      <BackgroundLayer
        existing
        id={BACKGROUND_LAYER_ID}
        style={elements.background}
      />
      {tiles && (
        // A source reads its template only once, so another pack is another source.
        <VectorSource
          key={tiles.key}
          id={tiles.key}
          tileUrlTemplates={[tiles.template]}
          minZoomLevel={tiles.minZoom}
          maxZoomLevel={tiles.maxZoom}
          attribution={tiles.credit}
        >
          {elements.streets}
        </VectorSource>
      )}
      <ShapeSource
        id="shapes"
        shape={props.shapes}
        onPress={({ coordinates: { latitude, longitude }, features }) =>
          props.onPress({ lat: latitude, lng: longitude }, placeIdsOf(features))
        }
      >
        {elements.shapes}
      </ShapeSource>
    </MapView>
  );
};

export default MapboxView;
