import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '@hooks/useServices';
import { ApiError } from '@services/api/ApiError';
import { createPackPhone, settle } from '../../../../test/app/packs/packPhone';
import { useCityData } from './useCityData';
import { useCityIndexes } from './useCityIndexes';

const SERVER_AWAY = new ApiError(503, { code: 'away', message: 'Away' });

let phone;
let api;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = createPackPhone();
  api = phone.services.catalogApi;
  await phone.publish('tokyo', 480);
});
afterEach(() => jest.clearAllTimers());

async function show(useHook, initialProps) {
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <Provider store={phone.store()}>{children}</Provider>
    </ServicesContext>
  );
  const hook = renderHook(useHook, { wrapper, initialProps });
  await act(settle);
  return hook;
}

const priceIn = ({ current }) => current.index.restaurantAt(0).priceYen;
const cityRequests = () => api.requests.filter(name => name !== 'cities');

test('shows the API’s restaurants first, then caches the pack without loading them again', async () => {
  expect(phone.server.requests).toEqual([]);
  const indexes = new Set();
  const { result } = await show(function useWatched() {
    const data = useCityData('tokyo');
    indexes.add(data.index).add(useCityData('tokyo').index);
    return data;
  });
  await act(settle);
  expect(result.current.notice.en).toBe('These places are samples.');
  expect(cityRequests()).toEqual(['restaurants of tokyo']);
  expect(phone.onDisk()).toContain('cache/packs/tokyo-1');
  expect([...indexes]).toEqual([undefined, result.current.index]);
});

test('with a pack ready the network is asked for neither restaurants nor tiles', async () => {
  await phone.download('tokyo');
  await phone.restart();
  phone.server.requests = [];
  const { result } = await show(useCityData, 'tokyo');
  await act(phone.waitAMinute);
  expect(priceIn(result)).toBe(480);
  expect(result.current.credits).toEqual(['Sketch map']);
  expect([...cityRequests(), ...phone.server.requests]).toEqual([]);
});

test('an outdated download works until its update lands', async () => {
  await phone.download('tokyo');
  await phone.publish('tokyo', 520);
  const { result } = await show(useCityData, 'tokyo');
  expect(priceIn(result)).toBe(480);
  await act(() => phone.download('tokyo'));
  expect(priceIn(result)).toBe(520);
  expect(cityRequests()).toEqual([]);
});

describe('an outdated cached pack', () => {
  beforeEach(async () => {
    await phone.connect('metered');
    await phone.view('tokyo');
    await phone.publish('tokyo', 520);
  });

  test('gives way to the API, whose prices stay when the signal goes', async () => {
    const { result } = await show(useCityData, 'tokyo');
    expect(priceIn(result)).toBe(520);
    await act(() => phone.connect('offline'));
    expect(priceIn(result)).toBe(520);
    expect(result.current.hasOldPrices).toBe(false);
  });

  test('serves while offline, until the signal returns', async () => {
    await phone.connect('offline');
    const { result } = await show(useCityData, 'tokyo');
    expect(priceIn(result)).toBe(480);
    await act(() => phone.connect('metered'));
    expect(priceIn(result)).toBe(520);
  });

  test.each([ApiError.unreachable('A login page'), SERVER_AWAY])(
    'serves, marked as old, while the API fails: %s',
    async failure => {
      api.failure = failure;
      const { result } = await show(useCityData, 'tokyo');
      expect(priceIn(result)).toBe(480);
      expect(result.current.hasOldPrices).toBe(true);
      api.failure = null;
      await act(phone.waitAMinute);
      expect(priceIn(result)).toBe(520);
      expect(result.current.hasOldPrices).toBe(false);
    },
  );
});

test('offline without a pack, it loads by itself on reconnecting', async () => {
  await phone.connect('offline');
  const { result } = await show(useCityData, 'tokyo');
  expect(result.current.status).toBe('offline');
  await act(() => phone.connect('metered'));
  expect(priceIn(result)).toBe(480);
});

test('what is loaded stays when the signal goes, marked as having no pack', async () => {
  phone.server.network = () => ({ status: 503 });
  const { result } = await show(useCityData, 'tokyo');
  await act(() => phone.connect('offline'));
  expect(priceIn(result)).toBe(480);
  expect(result.current.offlineWithoutPack).toBe(true);
});

test('a server failure offers a retry', async () => {
  api.failure = SERVER_AWAY;
  const { result } = await show(useCityData, 'tokyo');
  expect(result.current.status).toBe('failed');
  api.failure = null;
  act(() => result.current.retry());
  expect(result.current.status).toBe('loading');
  await act(settle);
  expect(priceIn(result)).toBe(480);
});

test('a new version replaces the prices on screen', async () => {
  const { result } = await show(useCityData, 'tokyo');
  await act(() => phone.publish('tokyo', 520));
  expect(priceIn(result)).toBe(520);
});

test('a pack that cannot be read falls back to the API and offers Retry', async () => {
  await phone.download('tokyo');
  const { disk } = phone.services.files;
  const path = [...disk.keys()].find(name => name.endsWith('restaurants.json'));
  disk.set(path, disk.get(path).slice(0, 40));
  const { result } = await show(useCityData, 'tokyo');
  expect(priceIn(result)).toBe(480);
  expect(phone.fault('tokyo')).toBe('lost');
});

test('one failed read does not cost a traveller the download', async () => {
  await phone.download('tokyo');
  await phone.connect('offline');
  jest
    .spyOn(phone.services.files, 'readJson')
    .mockRejectedValueOnce(new TypeError('Network request failed'));
  const { result } = await show(useCityData, 'tokyo');
  expect(result.current.status).toBe('failed');
  act(() => result.current.retry());
  await act(settle);
  expect(priceIn(result)).toBe(480);
});

test('tells a city with no places from one that needs a newer app', async () => {
  const { result, rerender } = await show(useCityData, 'naha');
  expect(result.current.status).toBe('empty');
  api.fetchCityColumns = async () => ({ format: 99 });
  rerender('tokyo');
  await act(settle);
  expect(result.current.status).toBe('needsAppUpdate');
});

test('holds the city in use and the two before it', async () => {
  const { result, rerender } = await show(function useBoth(cityId) {
    useCityData(cityId);
    return useCityIndexes([]);
  }, 'tokyo');
  for (const cityId of ['kobe', 'nara', 'tokyo', 'naha']) {
    rerender(cityId);
    await act(settle);
  }
  expect([...result.current.keys()].sort()).toEqual(['naha', 'nara', 'tokyo']);
  expect(cityRequests()).toHaveLength(4);
});

test('useCityIndexes opens the cities on the phone and asks the network for none', async () => {
  await phone.publish('naha', 390);
  await phone.download('naha');
  const { result } = await show(useCityIndexes, ['naha', 'tokyo']);
  expect([...result.current.keys()]).toEqual(['naha']);
  expect(cityRequests()).toEqual([]);
});

describe('when the city list changes during a download', () => {
  async function showAcrossPublish(answerWith) {
    const fetchColumns = api.fetchCityColumns;
    const before = await fetchColumns('tokyo');
    let finish;
    const fetching = jest
      .spyOn(api, 'fetchCityColumns')
      .mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
    const { result } = await show(useCityData, 'tokyo');
    await act(() => phone.publish('tokyo', 520));
    finish(answerWith === 'old' ? before : await fetchColumns('tokyo'));
    await act(settle);
    return { price: priceIn(result), downloads: fetching.mock.calls.length };
  }

  test('the city is not downloaded twice', async () => {
    expect(await showAcrossPublish('new')).toEqual({
      price: 520,
      downloads: 1,
    });
  });

  test('an answer that turns out old is replaced', async () => {
    expect((await showAcrossPublish('old')).price).toBe(520);
  });
});
