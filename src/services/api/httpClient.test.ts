import { createHttpClient } from './httpClient';

const http = createHttpClient('https://api.example/');
const answerWith = (body, init) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, init));

afterEach(() => jest.restoreAllMocks());

it('gives a refusal its status, fields and waiting time', async () => {
  answerWith(
    '{"code":"limited","message":"Wait","fields":{"email":"invalid"}}',
    {
      status: 429,
      headers: { 'retry-after': '30' },
    },
  );
  await expect(http.request('GET', '/meals')).rejects.toMatchObject({
    status: 429,
    fields: { email: 'invalid' },
    retryAfterSeconds: 30,
    isTemporary: true,
  });
});

it.each([200, 401])(
  'takes a Wi-Fi login page with status %d as no answer',
  async status => {
    answerWith('<html>Log in</html>', { status });
    await expect(http.request('GET', '/meals')).rejects.toMatchObject({
      status: 0,
      isTemporary: true,
    });
  },
);

it('gives up on a request that stalls', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );
  await expect(
    http.request('GET', '/meals', { timeoutMs: 5 }),
  ).rejects.toMatchObject({ code: 'unreachable' });
});
