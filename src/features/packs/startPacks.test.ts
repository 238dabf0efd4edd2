import { createPackPhone } from '../../../test/app/packs/packPhone';
import { downloadCity } from './requestPack';

const OVER_10_MB = { tileBytes: 10_000_001 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const foldersOn = phone =>
  phone.onDisk().filter(path => path.includes('packs'));

test('browsing caches the last three cities, and never evicts a download', async () => {
  const phone = createPackPhone();
  for (const cityId of ['fukuoka', 'kobe', 'kyoto', 'nara', 'osaka']) {
    await phone.publish(cityId, 480);
  }
  await phone.download('fukuoka');
  for (const cityId of ['fukuoka', 'kobe', 'kyoto', 'nara', 'kobe', 'osaka']) {
    await phone.view(cityId);
  }
  expect(foldersOn(phone)).toEqual([
    'cache/packs/kobe-1',
    'cache/packs/nara-1',
    'cache/packs/osaka-1',
    'kept/packs/fukuoka-1',
  ]);
  expect(phone.pack('osaka').state).toBe('none');
});

test('Download keeps a cached city without the network', async () => {
  const phone = createPackPhone();
  await phone.publish('kobe', 480);
  await phone.view('kobe');
  await phone.connect('offline');
  await phone.download('kobe');
  expect(phone.pack('kobe').state).toBe('ready');
  expect(phone.server.requests).toHaveLength(1);
  expect(phone.onDisk()).toEqual(['kept/packs/kobe-1']);
});

test('over 10 MB on mobile data, nothing is fetched until the user agrees', async () => {
  const phone = createPackPhone();
  await phone.connect('metered');
  await phone.publish('kobe', 480);
  await phone.publish('osaka', 480, OVER_10_MB);
  await phone.view('kobe');
  await phone.view('osaka');
  await phone.waitAMinute();
  expect(phone.server.requests).toHaveLength(1);

  await phone.dispatch(downloadCity('osaka', 'cache'));
  expect(foldersOn(phone)).toEqual([
    'cache/packs/kobe-1',
    'cache/packs/osaka-1',
  ]);
});

test('a large download begun on Wi-Fi pauses on mobile data', async () => {
  const phone = createPackPhone();
  await phone.publish('osaka', 480, OVER_10_MB);
  phone.server.network = (sent, start) =>
    start ? new Promise(() => {}) : sent;
  await phone.download('osaka');
  phone.server.network = sent => sent;
  phone.server.requests = [];
  await phone.connect('metered');
  await phone.waitAMinute();
  expect(phone.server.requests).toEqual([]);

  await phone.connect('unmetered');
  expect(phone.server.requests[0].start).toBeGreaterThan(0);
  expect(phone.pack('osaka').state).toBe('ready');
});

test('outdated cached streets are refreshed on Wi-Fi only, and a download never by itself', async () => {
  const phone = createPackPhone();
  await phone.connect('metered');
  await phone.publish('kobe', 480);
  await phone.view('kobe');
  await phone.publish('kobe', 520);
  expect(foldersOn(phone)).toEqual(['cache/packs/kobe-1']);
  await phone.connect('unmetered');
  expect(foldersOn(phone)).toEqual(['cache/packs/kobe-2']);

  await phone.download('kobe');
  await phone.publish('kobe', 550);
  expect(phone.pack('kobe').state).toBe('outdated');
  expect(await phone.priceOnDisk('kobe')).toBe(520);
});

test('after the files vanish, a cached city is fetched again and a download says so', async () => {
  const phone = createPackPhone();
  await phone.publish('kobe', 480);
  await phone.publish('naha', 390);
  await phone.download('naha');
  await phone.view('kobe');
  phone.services.files.disk.clear();
  await phone.restart();
  expect(foldersOn(phone)).toEqual(['cache/packs/kobe-1']);
  expect(phone.pack('naha')).toMatchObject({
    state: 'failed',
    installed: undefined,
  });
  expect(phone.fault('naha')).toBe('lost');
});

test('downloads outlive the loss of their stored pointers', async () => {
  const phone = createPackPhone();
  await phone.publish('naha', 390);
  await phone.download('naha');
  await phone.connect('offline');
  phone.services.files.disk.set('kept/packs/kobe-1/junk', Uint8Array.of(1));
  phone.services.keyValueStore.set('packs', '{"version":');
  await phone.restart();
  await phone.restart();
  expect(phone.onDisk()).toEqual(['kept/packs/naha-1']);
  expect(phone.pack('naha').state).toBe('ready');
  expect(await phone.priceOnDisk('naha')).toBe(390);

  await phone.connect('unmetered');
  await phone.publish('naha', 420);
  expect(phone.pack('naha').state).toBe('outdated');
  await phone.download('naha');
  expect(phone.onDisk()).toEqual(['kept/packs/naha-2']);
});
