import {
  MAX_ZOOM,
  MIN_ZOOM,
  stretchOf,
  type MapImage,
  type MapViewProps,
} from '@services/mapView';
import {
  addProtocol,
  Map as MapLibre,
  prewarm,
  setWorkerUrl,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  BROWSER_FILE_PROTOCOL,
  readBrowserFile,
} from '../services/browserFiles.ts';
import { GLYPH_PROTOCOL, wholeStyle } from './wholeStyle.ts';

// The app's own glyph files, leaving out the ranges that are empty.
const glyphFiles = import.meta.glob<string>(
  '../../../assets/glyphs/*/{0,256,8192}-*.pbf',
  { query: '?url', import: 'default', eager: true },
);

async function readGlyphs(url: string) {
  const file =
    glyphFiles[url.replace(`${GLYPH_PROTOCOL}://`, '../../../assets/')];
  return file ? (await fetch(file)).arrayBuffer() : undefined;
}

const serve = (
  protocol: string,
  read: (url: string) => Promise<ArrayBuffer | undefined>,
) =>
  addProtocol(protocol, async ({ url }) => ({
    data: (await read(url)) ?? new ArrayBuffer(0),
  }));

setWorkerUrl(workerUrl);
prewarm();
serve(GLYPH_PROTOCOL, readGlyphs);
serve(BROWSER_FILE_PROTOCOL, readBrowserFile);

async function addImage(map: MapLibre, name: string, image: MapImage) {
  const { source, pixelRatio } = image;
  const element = Object.assign(new Image(), { src: source });
  await element.decode();
  map.addImage(name, element, { pixelRatio, ...stretchOf(image, pixelRatio) });
}

/** `ready` settles once the map has its images and can take layers. */
export function createMap(container: HTMLElement, props: MapViewProps) {
  const { mapStyle, target, accessibilityLabel } = props;
  const map = new MapLibre({
    container,
    style: wholeStyle({ ...props, mapStyle: { ...mapStyle, shapes: [] } }),
    center: target.center,
    zoom: target.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    fadeDuration: 0,
    attributionControl: false,
    localIdeographFontFamily: 'NotoSansJP-Regular, sans-serif',
    locale: { 'Map.Title': accessibilityLabel },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const addImages = async () => {
    await map.once('style.load');
    await Promise.all(
      Object.entries(mapStyle.images).map(entry => addImage(map, ...entry)),
    );
  };
  return { map, ready: addImages() };
}
