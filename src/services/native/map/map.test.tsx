import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { themes } from '@app/theme';
import { describeMap } from '@features/map/style/describeMap';

// The library's own JavaScript runs here, down to the props of its native views.
const mapbox = NativeModules.RNMBXModule;
const updateCameraStop = jest.fn();
Object.assign(NativeModules, {
  ReactNativeFs: {
    getConstants: () => ({ MainBundlePath: '/Cheap Eats.app' }),
  },
  RNMBXCameraModule: { updateCameraStop },
});
const { createMapView } = require('.');

const target = (lat, lng, durationMs = 0) => ({
  center: { lat, lng },
  zoom: 14,
  durationMs,
});
const tilesOf = key => ({
  key,
  template: `file:///${key}/{z}/{x}/{y}.pbf`,
  minZoom: 10,
  maxZoom: 14,
  credit: '© OpenStreetMap contributors',
});

const natives = name =>
  screen.UNSAFE_root.findAll(node => node.type === `RNMBX${name}`);
const native = name => natives(name)[0];
const send = (name, handler, nativeEvent) =>
  act(async () => native(name).props[handler]({ nativeEvent }));
const mapEvent = (type, payload = {}) =>
  send('MapView', 'onMapChange', { type, payload: JSON.stringify(payload) });
const nextTick = () => act(() => jest.advanceTimersByTimeAsync(0));
const movesSent = () =>
  updateCameraStop.mock.calls.map(
    ([, { centerCoordinate, mode, duration }]) => [
      JSON.parse(centerCoordinate).geometry.coordinates,
      mode,
      duration,
    ],
  );

async function mount() {
  const MapView = createMapView('pk.test');
  let props = {
    accessibilityLabel: 'Map',
    mapStyle: describeMap(themes.light, 'en'),
    tiles: null,
    shapes: { type: 'FeatureCollection', features: [] },
    target: target(35, 139),
    focused: true,
    bottomInset: 0,
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onCameraIdle: jest.fn(),
  };
  render(<MapView {...props} />);
  await nextTick();
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  const update = changes => {
    props = { ...props, ...changes };
    screen.rerender(<MapView {...props} />);
  };
  return { ...props, update };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it.each([undefined, '', ' '])('makes no map for the token %p', token => {
  expect(createMapView(token)).toBeNull();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('waits for the token, turns telemetry off, and only then mounts', async () => {
  const steps = [];
  mapbox.setAccessToken.mockImplementationOnce(async token => {
    await Promise.resolve();
    steps.push(token);
  });
  mapbox.setTelemetryEnabled.mockImplementationOnce(isOn =>
    steps.push(isOn, screen.toJSON()),
  );
  await mount();

  expect(steps).toEqual(['pk.test', false, null]);
  expect(natives('MapView')).toHaveLength(1);
});

it.each([
  ['ios', 'file:///Cheap%20Eats.app/glyphs', [[20, 24]]],
  ['android', 'asset://glyphs', [[60, 72]]],
])(
  'uses the glyph address and stretch units of %s',
  async (system, folder, stretchX) => {
    const platform = jest.replaceProperty(Platform, 'OS', system);
    await mount();
    platform.restore();

    expect(JSON.parse(native('MapView').props.styleURL)).toMatchObject({
      glyphs: `${folder}/{fontstack}/{range}.pbf`,
    });
    expect(native('Images').props.images.light).toMatchObject({
      scale: 3,
      stretchX,
    });
  },
);

it('keeps one style through a change of pack and of scheme', async () => {
  const { update } = await mount();
  const { styleURL } = native('MapView').props;
  const background = native('BackgroundLayer').props.reactStyle;
  expect(natives('VectorSource')).toEqual([]);

  update({ tiles: tilesOf('tokyo-1') });
  const firstSource = native('VectorSource').parent.instance;
  update({
    tiles: tilesOf('osaka-1'),
    mapStyle: describeMap(themes.dark, 'ja'),
  });
  const source = native('VectorSource');
  const streets = source.findAll(node => /^RNMBX.*Layer$/.test(node.type));

  expect(native('MapView').props.styleURL).toBe(styleURL);
  expect(native('BackgroundLayer').props.reactStyle).not.toEqual(background);
  expect(source.parent.instance).not.toBe(firstSource);
  expect(source.props.tileUrlTemplates).toEqual([
    'file:///osaka-1/{z}/{x}/{y}.pbf',
  ]);
  expect(new Set(streets.map(layer => layer.props.belowLayerID))).toEqual(
    new Set([JSON.parse(styleURL).layers.at(-1).id]),
  );
});

it('sends each camera target once, after loading and a tick after focus', async () => {
  const { update } = await mount();
  expect(native('Camera').props.defaultStop.centerCoordinate).toContain(
    '[139,35]',
  );
  expect(movesSent()).toEqual([]);

  await mapEvent('DidFinishLoadingMap');
  await nextTick();
  update({ focused: false, target: target(34, 135, 450) });
  await nextTick();
  update({ focused: true });
  expect(movesSent()).toEqual([[[139, 35], 'None', 0]]);

  await nextTick();
  update({ focused: false });
  update({ focused: true });
  await nextTick();
  expect(movesSent().slice(1)).toEqual([[[135, 34], 'Ease', 450]]);
});

it('moves once the style has loaded, and again once the map has', async () => {
  await mount();
  await mapEvent('DidFinishLoadingStyle');
  await nextTick();
  expect(movesSent()).toHaveLength(1);

  await mapEvent('DidFinishLoadingMap');
  await nextTick();
  expect(movesSent()).toHaveLength(2);
});

it('reports where the map rests, but not while a move is waiting', async () => {
  const { onCameraIdle } = await mount();
  await mapEvent('MapIdle', { properties: { center: [139, 0], zoom: 14 } });
  await mapEvent('DidFinishLoadingMap');
  await nextTick();
  await mapEvent('MapIdle', {
    properties: { center: [139.5, 35.5], zoom: 12 },
  });

  expect(onCameraIdle.mock.calls).toEqual([
    [{ center: { lat: 35.5, lng: 139.5 }, zoom: 12 }],
  ]);
});

it('reports presses with the pins under them', async () => {
  const { onPress, onLongPress } = await mount();
  const at = { lat: 35.1, lng: 139.2 };
  const payload = JSON.stringify({ geometry: { coordinates: [139.2, 35.1] } });

  await send('ShapeSource', 'onMapboxShapeSourcePress', {
    payload: {
      coordinates: { latitude: 35.1, longitude: 139.2 },
      features: [
        { properties: { kind: 'user' } },
        { properties: { placeId: 'tok-1' } },
      ],
    },
  });
  await send('MapView', 'onPress', { payload });
  await send('MapView', 'onLongPress', { payload });

  expect(onPress.mock.calls).toEqual([
    [at, ['tok-1']],
    [at, []],
  ]);
  expect(onLongPress).toHaveBeenCalledWith(at);
});

it('lifts the logo and attribution over the card, and never follows the user', async () => {
  const { update } = await mount();
  update({ bottomInset: 180 });

  expect(native('MapView').props).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 180 },
    attributionPosition: { bottom: 180 },
  });
  expect(native('Camera').props.followUserLocation).toBeUndefined();
  expect(NativeModules.RNMBXLocationModule.start).not.toHaveBeenCalled();
});
