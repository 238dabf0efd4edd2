import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createFastify } from './createFastify.ts';

const LONG = Array(2000).fill({ note: '大盛り無料' });

const server = createFastify({})
  .get('/long', () => LONG)
  .get('/short', () => LONG.slice(0, 5));

const get = (url, accepted = 'gzip, br') =>
  server.inject({ url, headers: { 'accept-encoding': accepted } });

test('a long answer is compressed, and a short one is not', async () => {
  const { headers, rawPayload } = await get('/long');
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-length': String(rawPayload.length),
    vary: 'accept-encoding',
  });
  expect(JSON.parse(gunzipSync(rawPayload))).toEqual(LONG);
  expect((await get('/short')).json()).toHaveLength(5);
});

test.each(['', 'identity', 'br', 'gzip;q=0'])(
  'Accept-Encoding "%s" gets plain text',
  async accepted => {
    expect((await get('/long', accepted)).json()).toEqual(LONG);
  },
);

test.each(['/short', '/missing'])(
  'no browser treats %s as a page',
  async url => {
    expect((await get(url)).headers).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);
