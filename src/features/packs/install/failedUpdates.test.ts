import { createPackPhone } from '../../../../test/app/packs/packPhone';

const MIB = 2 ** 20;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Fukuoka is on the phone at ¥480, and published at ¥520. */
async function phoneWithUpdate(options = {}) {
  const phone = createPackPhone();
  await phone.publish('fukuoka', 480);
  await phone.download('fukuoka');
  await phone.publish('fukuoka', 520, { tileBytes: 1_200_000, ...options });
  return phone;
}

async function expectOldVersionInUse(phone, reason) {
  expect(phone.pack('fukuoka').state).toBe('failed');
  expect(phone.fault('fukuoka')).toBe(reason);
  expect(await phone.priceOnDisk('fukuoka')).toBe(480);
}

/** Files whose process dies at one of the moments before and after each call. */
function mortalFiles(files) {
  const mortal = { ...files, momentsLeft: Infinity, diedAt: undefined };
  const pass = moment => {
    if (mortal.momentsLeft-- > 0) {
      return undefined;
    }
    mortal.diedAt ??= moment;
    return new Promise(() => {});
  };
  for (const [name, call] of Object.entries(files)) {
    if (typeof call === 'function' && name !== 'urlOf') {
      mortal[name] = async (...args) => {
        await pass(`before ${name}`);
        const result = await call(...args);
        await pass(`after ${name}`);
        return result;
      };
    }
  }
  return mortal;
}

test('killed at any step and reopened offline, one whole version works and nothing else is left', async () => {
  const killedBeforeSwitch = new Set();
  let killedAfterSwitch = 0;
  for (let moment = 0; ; moment++) {
    const phone = await phoneWithUpdate();
    const files = mortalFiles(phone.services.files);
    await phone.restart(files);
    files.momentsLeft = moment;
    await phone.download('fukuoka');
    if (!files.diedAt) {
      break;
    }
    const hasSwitched = phone.pack('fukuoka').state === 'ready';
    await phone.connect('offline');
    await phone.restart();

    if (hasSwitched) {
      killedAfterSwitch += 1;
    } else {
      killedBeforeSwitch.add(files.diedAt);
      await expectOldVersionInUse(phone, 'interrupted');
      expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-1']);
      await phone.connect('unmetered');
    }
    expect(await phone.priceOnDisk('fukuoka')).toBe(520);
    expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-2']);
  }
  const steps = [
    'freeBytes',
    'download',
    'append',
    'sha256',
    'unzip',
    'readJson',
  ];
  expect([...killedBeforeSwitch]).toEqual(
    expect.arrayContaining(steps.map(step => `after ${step}`)),
  );
  expect(killedAfterSwitch).toBeGreaterThan(0);
});

const firstHalf = ({ body }) => body.slice(0, body.length / 2);
const withOneByteChanged = ({ body }) => body.with(99, body[99] + 1);

test.each([
  ['half the bytes', 'cutShort', sent => ({ ...sent, body: firstHalf(sent) })],
  [
    'a flipped bit',
    'damaged',
    sent => ({ ...sent, body: withOneByteChanged(sent) }),
  ],
  [
    'a Wi-Fi login page',
    'intercepted',
    () => ({ status: 200, body: Buffer.from('<h1>Log in') }),
  ],
  ['a server that is away', 'server', () => ({ status: 503 })],
])(
  '%s fails as %s, swaps nothing, and a retry succeeds',
  async (_, reason, network) => {
    const phone = await phoneWithUpdate();
    phone.server.network = network;
    await phone.download('fukuoka');
    await expectOldVersionInUse(phone, reason);
    expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-1']);

    phone.server.network = sent => sent;
    await phone.download('fukuoka');
    expect(await phone.priceOnDisk('fukuoka')).toBe(520);
  },
);

test('a stall fails within 45 seconds', async () => {
  const phone = await phoneWithUpdate();
  phone.server.network = () => new Promise(() => {});
  await phone.download('fukuoka');
  expect(phone.pack('fukuoka').state).toBe('downloading');
  await jest.advanceTimersByTimeAsync(45_000);
  await expectOldVersionInUse(phone, 'stalled');
});

test('too little space is found before any download, and freeing what it asks for is enough', async () => {
  const phone = await phoneWithUpdate();
  phone.server.requests = [];
  phone.services.files.capacityBytes = 2 * MIB;
  await phone.download('fukuoka');
  await expectOldVersionInUse(phone, 'noSpace');
  expect(phone.server.requests).toEqual([]);

  const { missingBytes } = phone.pack('fukuoka').transfer.fault;
  phone.services.files.capacityBytes += missingBytes - 1;
  await phone.download('fukuoka');
  expect(phone.fault('fukuoka')).toBe('noSpace');
  phone.services.files.capacityBytes += 1;
  await phone.download('fukuoka');
  expect(await phone.priceOnDisk('fukuoka')).toBe(520);
});

test('an unzip that breaks off leaves no half-filled folder', async () => {
  const phone = await phoneWithUpdate();
  const { files } = phone.services;
  files.unzip = async (_, folder) => {
    files.disk.set(`${folder}/manifest.json`, Buffer.from('{"for'));
    throw new Error('No space left on device');
  };
  await phone.download('fukuoka');
  await expectOldVersionInUse(phone, 'storage');
  expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-1']);
});

test.each([
  ['pack', { format: 99 }],
  ['column', { columns: { format: 99 } }],
])(
  'a newer %s format asks for a newer app, and the old pack stays',
  async (_, options) => {
    const phone = await phoneWithUpdate(options);
    await phone.download('fukuoka');
    await expectOldVersionInUse(phone, 'newerFormat');
    expect(phone.onDisk()).toEqual(['kept/packs/fukuoka-1']);
  },
);

test('the old folder stays for as long as the new pointer cannot be stored', async () => {
  const phone = await phoneWithUpdate();
  const write = jest.spyOn(phone.services.keyValueStore, 'set');
  write.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await phone.download('fukuoka');
  await phone.restart();
  expect(await phone.priceOnDisk('fukuoka')).toBe(480);
});
