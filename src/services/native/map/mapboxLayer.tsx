import { CircleLayer, FillLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import type { ComponentProps, JSXElementConstructor } from 'react';
import type { MapLayer } from '../../mapView';

type LayerProps = Omit<ComponentProps<typeof FillLayer>, 'style'> & {
  style: object;
};

const components: Record<
  MapLayer['type'],
  JSXElementConstructor<LayerProps>
> = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

const camelCase = (name: string) =>
  name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

/** A style layer as an element. The library takes layout and paint as one object. */
export function mapboxLayer(layer: MapLayer, belowLayerID?: string) {
  const Layer = components[layer.type];
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  const style = Object.fromEntries(
    properties.map(([name, value]) => [camelCase(name), value]),
  );
  return (
    <Layer
      key={layer.id}
      id={layer.id}
      sourceLayerID={layer['source-layer']}
      belowLayerID={belowLayerID}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      filter={layer.filter as LayerProps['filter']}
      style={style}
    />
  );
}
