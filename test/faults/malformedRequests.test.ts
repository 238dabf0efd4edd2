import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { publishCatalog } from '../../server/src/features/publishing/index.ts';
import { newMeal } from '../support/meals.ts';
import { makeRestaurant } from '../support/restaurants.ts';
import { serveThisFile } from '../support/serveThisFile.ts';

const { call, dataDir, db, issuer, signIn, url } = await serveThisFile({
  restaurants: [makeRestaurant({ id: 'ramen' })],
});
await publishCatalog({ db, dataDir, tileSource: null });

const at = '2027-01-05T03:00:00Z';
const email = 'aiko@example.com';
const meal = newMeal('ramen');
const { eatenOn, pricePaidYen, note, restaurantId } = meal;
const [city, place, log] = [{ id: 'tokyo' }, { restaurantId }, { id: meal.id }];

/** A well-formed request for each route, to be spoiled in one place. */
const EXAMPLES = {
  'GET /health': {},
  'GET /cities': {},
  'GET /cities/{id}/restaurants': {
    params: city,
    query: { format: 'columns' },
  },
  'GET /cities/{id}/pack': { params: city, query: { version: '1' } },
  'POST /reports': {
    body: { ...log, ...place, kind: 'price', priceYen: 500, note },
  },
  'GET /auth/providers': {},
  'POST /auth/otp/request': { body: { email, language: 'ja' } },
  'POST /auth/otp/verify': { body: { email, code: '012345' } },
  'POST /auth/apple': {
    body: await issuer.issueCredential('apple', { claims: { exp: 1 } }),
  },
  'POST /auth/google': { body: await issuer.issueCredential('google', {}) },
  'DELETE /auth/session': {},
  'DELETE /account': {},
  'GET /saved': {},
  'GET /saved/state': {},
  'PUT /saved/{restaurantId}': { params: place, body: { savedAt: at } },
  'DELETE /saved/{restaurantId}': { params: place, query: { at } },
  'GET /meals': {},
  'POST /meals': { body: meal },
  'PATCH /meals/{id}': {
    params: log,
    body: { eatenOn, pricePaidYen, note, editId: randomUUID() },
  },
  'DELETE /meals/{id}': { params: log },
  'GET /streak': {},
  'GET /badges': {},
};

const around = (text, ...poisons) =>
  fc
    .tuple(text, fc.constantFrom(...poisons), text)
    .map(parts => parts.join(''));

const anyText = fc.string({ unit: 'binary' });
const badUrlPart = around(
  anyText.map(encodeURIComponent),
  '%00',
  '%ED%A0%80%00',
  '9'.repeat(400),
);
const badValue = fc.oneof(
  around(anyText, '\0', '\ud800', '\udfff', 'x'.repeat(300)),
  fc.constantFrom(null, true, -1, 0, 0.5, 1e308),
  fc.array(fc.jsonValue()),
  fc.object(),
);
const badBody = fc.oneof(
  fc.uint8Array().map(bytes => Buffer.concat([Buffer.from('{"'), bytes])),
  fc.constantFrom(
    '',
    'null',
    '[]',
    '{"__proto__":{"id":1}}',
    '['.repeat(8000) + ']'.repeat(8000),
  ),
  fc.constant(JSON.stringify({ note: 'x'.repeat(20_000) })),
);
const badType = fc.constantFrom(
  'text/plain',
  'application/xml',
  'multipart/form-data',
  ';',
);

function spoiled(example) {
  const inEachField = (part, value) =>
    Object.keys(example[part] ?? {}).map(name =>
      value.map(bad => ({ [part]: { ...example[part], [name]: bad } })),
    );
  const inTheBody = [
    fc.record({ rawBody: badBody }),
    fc.record({ type: badType }),
  ];
  return fc.oneof(
    fc.constant({ headers: { cookie: 'x'.repeat(20_000) } }),
    fc.constant({ query: { padding: 'x'.repeat(20_000) } }),
    ...inEachField('params', badUrlPart),
    ...inEachField('query', badUrlPart),
    ...inEachField('body', badValue),
    ...(example.body ? inTheBody : []),
  );
}

let user;
beforeEach(async () => {
  user = await signIn();
  await user.call('POST', '/meals', meal);
});

async function send(
  route,
  { params, query = {}, body, rawBody, type, headers },
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/, (_, name) => params[name]);
  const search = Object.entries(query).map(pair => pair.join('='));
  const response = await fetch(`${url}${path}?${search.join('&')}`, {
    method,
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': type ?? 'application/json',
      // The server hangs up on an oversized request, which would fail the next one.
      connection: 'close',
      ...headers,
    },
    body: rawBody ?? JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

const check = (arbitrary, expectation) =>
  fc.assert(fc.asyncProperty(arbitrary, expectation), {
    seed: Number(process.env.SEED ?? 780),
    numRuns: 100,
  });

test('there is an example of every route', async () => {
  const { paths } = (await call('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(EXAMPLES).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(EXAMPLES))('%s', (route, example) => {
  test('refuses a malformed or oversized request with a 4xx and our error shape', () =>
    check(spoiled(example), async fault => {
      const { status, text } = await send(route, { ...example, ...fault });
      expect(String(status)).toMatch(/^4/);
      expect(JSON.parse(text)).toMatchObject({
        code: expect.stringMatching(/^[a-z_]+$/),
        message: expect.any(String),
      });
    }));

  test('gives no 5xx for odd headers', () => {
    const names = [
      'range',
      'if-range',
      'if-match',
      'if-none-match',
      'if-unmodified-since',
      'accept-encoding',
      'authorization',
    ];
    const value = fc.oneof(
      fc.string(),
      fc.constantFrom('bytes=99999999-', 'bytes=-0', '*;q=0'),
    );
    return check(
      fc.dictionary(fc.constantFrom(...names), value),
      async headers => {
        expect(
          (await send(route, { ...example, headers })).status,
        ).toBeLessThan(500);
      },
    );
  });
});
