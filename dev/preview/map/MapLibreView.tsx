import type { MapViewProps } from '@services/mapView';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createMap } from './createMap.ts';
import { listen } from './listen.ts';
import { wholeStyle } from './wholeStyle.ts';

declare global {
  interface Window {
    /** Lets browser tests read what is drawn on the canvas. */
    previewMap?: MapLibre;
  }
}

/** Stands in for Mapbox, which has no renderer for this preview. */
const MapLibreView = (props: MapViewProps) => {
  const { mapStyle, tiles, shapes, target } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const latestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) {
      return;
    }
    const created = createMap(container.current, latestProps());
    listen(created.map, () => latestProps());
    created.ready.then(() => setMap(created.map));
    return () => created.map.remove();
  }, []);

  useEffect(() => {
    window.previewMap = map;
  }, [map]);

  useEffect(() => {
    const { center, zoom, durationMs } = target;
    map?.easeTo({ center, zoom, duration: durationMs });
  }, [map, target]);

  useEffect(() => {
    const style = wholeStyle({ ...latestProps(), mapStyle, tiles });
    map?.setStyle(style, { validate: false });
  }, [map, mapStyle, tiles]);

  // Through the style, new pins would first cost a repaint of the old ones.
  useEffect(() => {
    map?.getSource<GeoJSONSource>('shapes')?.setData(shapes);
  }, [map, shapes]);

  return <div ref={container} style={fill} />;
};

const fill = { position: 'absolute', inset: 0 } as const;

export default MapLibreView;
