import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { atOnce, tally } from '../support/answers.ts';
import { freshEmail } from '../support/apiClient.ts';
import { newMeal } from '../support/meals.ts';
import { CITY_PATH, PLACES, type Rig } from './rig.ts';

const OUTAGE_MS = 2000;
const RECOVERY_LIMIT_MS = 15_000;

const askBoth = async (rig: Rig, path: string) =>
  tally(await atOnce(2, turn => rig.call(turn, 'GET', path)));

const askForCodes = async (rig: Rig, count: number, email = freshEmail()) =>
  tally(
    await atOnce(count, turn =>
      rig.call(turn, 'POST', '/auth/otp/request', { body: { email } }),
    ),
  );

async function loseDatabase(rig: Rig, fault: 'cut' | 'silence') {
  rig.databaseLink[fault]();
  assert.deepEqual(await askBoth(rig, '/health'), { 503: 2 });
  await sleep(OUTAGE_MS);
  assert.deepEqual(await askBoth(rig, '/cities'), { 200: 2 });
  assert.deepEqual(await askBoth(rig, CITY_PATH), { 200: 2 });
  assert.deepEqual(await askBoth(rig, '/cities/tokyo/pack'), { 200: 2 });

  rig.databaseLink.restore();
  const deadline = Date.now() + RECOVERY_LIMIT_MS;
  while ((await askBoth(rig, '/health'))[200] !== 2) {
    assert.ok(Date.now() < deadline, 'The processes did not recover');
    await sleep(100);
  }
}

/** Each runs under the clients' load, and throws unless its title holds. */
export const SCENARIOS: Record<string, (rig: Rig) => Promise<void>> = {
  async 'one process serves while the other is killed and restarted'(rig) {
    await rig.stop(0, 'SIGKILL');
    assert.equal((await rig.call(1, 'GET', '/health')).status, 200);
    await rig.start(0);
    assert.deepEqual(await askBoth(rig, '/health'), { 200: 2 });
  },

  'cities are served while the database is cut off, and the rest recovers':
    rig => loseDatabase(rig, 'cut'),

  'cities are served while the database is silent, and the rest recovers':
    rig => loseDatabase(rig, 'silence'),

  async 'only codes fail while mail is cut off, and they recover'(rig) {
    rig.mailLink.cut();
    assert.deepEqual(await askForCodes(rig, 2), { 503: 2 });
    assert.deepEqual(await askBoth(rig, '/health'), { 200: 2 });
    await sleep(OUTAGE_MS);
    rig.mailLink.restore();
    assert.deepEqual(await askForCodes(rig, 2), { 204: 2 });
  },

  async 'five codes an hour, one use of a code and five meals a day hold across processes'(
    rig,
  ) {
    const email = freshEmail();
    assert.deepEqual(await askForCodes(rig, 20, email), { 204: 5, 429: 15 });

    const body = { email, code: rig.mail.lastCodeFor(email) };
    const tries = await atOnce(10, turn =>
      rig.call(turn, 'POST', '/auth/otp/verify', { body }),
    );
    assert.deepEqual(tally(tries), { 200: 1, 422: 9 });

    const token = tries.find(({ status }) => status === 200)?.body.token;
    const logs = await atOnce(20, turn =>
      rig.call(turn, 'POST', '/meals', { token, body: newMeal(PLACES[0]!.id) }),
    );
    assert.deepEqual(tally(logs), { 201: 5, 422: 15 });
  },

  async 'a process that is told to stop drains and exits cleanly'(rig) {
    assert.equal((await rig.stop(1, 'SIGTERM')).exitCode, 0);
    await rig.start(1);
  },
};
