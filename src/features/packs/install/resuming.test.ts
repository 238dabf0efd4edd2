import { createPackPhone, settle } from '../../../../test/app/packs/packPhone';
import { makeRestaurant } from '../../../../test/support/restaurants';
import { packDeleted, transferCancelled } from '../packsSlice';

const MIB = 2 ** 20;
const LARGE = { tileBytes: 5 * MIB };
const DROP_AT = 3 * MIB + 300_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function phoneDroppedAt60Percent() {
  const phone = createPackPhone();
  await phone.publish('fukuoka', 480, LARGE);
  phone.server.network = (sent, start) => {
    if (start + sent.body.length > DROP_AT) {
      throw new Error('Connection reset');
    }
    return sent;
  };
  await phone.download('fukuoka');
  expect(phone.fault('fukuoka')).toBe('connection');
  phone.server.network = sent => sent;
  phone.server.requests = [];
  return phone;
}

/** Holds back every piece but the first, until the returned function is called. */
function holdPieces(phone) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.server.network = (sent, start) =>
    start ? held.then(() => sent) : sent;
  return () => {
    release();
    return settle();
  };
}

test.each([
  ['Retry', phone => phone.download('fukuoka')],
  ['a minute', phone => phone.waitAMinute()],
  [
    'reconnecting',
    phone => phone.connect('offline').then(() => phone.connect('metered')),
  ],
  [
    'a restart and Retry',
    phone => phone.restart().then(() => phone.download('fukuoka')),
  ],
])(
  'a dropped download resumes after %s, losing under 1 MiB',
  async (_, resume) => {
    const phone = await phoneDroppedAt60Percent();
    await resume(phone);
    expect(phone.server.requests[0].start).toBeGreaterThan(DROP_AT - MIB);
    expect(await phone.priceOnDisk('fukuoka')).toBe(480);
    expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-1']);
  },
);

test('a version published during the break is fetched whole, never mixed in', async () => {
  const phone = await phoneDroppedAt60Percent();
  await phone.publish('fukuoka', 520, LARGE);
  await phone.download('fukuoka');
  expect(phone.server.requests[0]).toEqual({
    url: expect.stringContaining('version=2'),
    start: 0,
  });
  expect(await phone.priceOnDisk('fukuoka')).toBe(520);
  expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-2']);
});

test('a version that the server has pruned gives way to the latest', async () => {
  const phone = await phoneDroppedAt60Percent();
  phone.server.packs.clear();
  phone.server.publish('fukuoka', [
    makeRestaurant({ cityId: 'fukuoka', priceYen: 520 }),
  ]);
  await phone.download('fukuoka');
  expect(phone.fault('fukuoka')).toBe('server');
  await phone.waitAMinute();
  expect(await phone.priceOnDisk('fukuoka')).toBe(520);
});

test('a download under way finishes after a new publish, and is then outdated', async () => {
  const phone = createPackPhone();
  await phone.publish('fukuoka', 480, LARGE);
  const letThrough = holdPieces(phone);
  await phone.download('fukuoka');
  await phone.publish('fukuoka', 520);
  await letThrough();
  expect(phone.pack('fukuoka').state).toBe('outdated');
  expect(await phone.priceOnDisk('fukuoka')).toBe(480);
});

test('a proxy that answers a range with the whole pack still completes it', async () => {
  const phone = await phoneDroppedAt60Percent();
  const [body] = phone.server.packs.values();
  phone.server.network = () => ({ status: 200, body });
  await phone.download('fukuoka');
  expect(phone.server.requests).toHaveLength(1);
  expect(await phone.priceOnDisk('fukuoka')).toBe(480);
});

test('Cancel removes the pieces and lets the next download run', async () => {
  const phone = createPackPhone();
  await phone.publish('fukuoka', 480, LARGE);
  await phone.publish('naha', 390);
  holdPieces(phone);
  await phone.download('fukuoka');
  await phone.download('naha');
  expect(phone.pack('fukuoka').transfer.receivedBytes).toBe(MIB / 2);
  expect(phone.pack('naha').state).toBe('downloading');

  await phone.dispatch(transferCancelled('fukuoka'));
  expect(phone.pack('fukuoka').state).toBe('none');
  expect(phone.onDisk()).toEqual(['kept/packs/naha-1']);
});

test('Cancel during the unzip installs nothing', async () => {
  const phone = createPackPhone();
  await phone.publish('naha', 390);
  const { files } = phone.services;
  const { unzip } = files;
  files.unzip = (...args) => {
    phone.dispatch(transferCancelled('naha'));
    return unzip(...args);
  };
  await phone.download('naha');
  expect(phone.pack('naha').state).toBe('none');
  expect(phone.onDisk()).toEqual([]);
});

test('Delete during an update removes both versions', async () => {
  const phone = createPackPhone();
  await phone.publish('fukuoka', 480);
  await phone.download('fukuoka');
  await phone.publish('fukuoka', 520, LARGE);
  const letThrough = holdPieces(phone);
  await phone.download('fukuoka');
  await phone.dispatch(packDeleted('fukuoka'));
  await letThrough();
  expect(phone.pack('fukuoka').state).toBe('none');
  expect(phone.onDisk()).toEqual([]);
});
