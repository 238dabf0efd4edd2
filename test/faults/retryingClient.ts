import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { freshEmail } from '../support/apiClient.ts';
import type { Rig } from './rig.ts';

const RETRY_PAUSE_MS = 250;
const MAX_ATTEMPTS = 120;

interface Counts {
  answered: number;
  unavailable: number;
  unanswered: number;
}

/** Signs in, then gives a `send` that repeats a call on either process until it is answered. */
export async function retryingClient(rig: Rig, index: number, counts: Counts) {
  // Only a label, from the range kept for documentation: each has its own limits.
  const headers = { 'x-forwarded-for': `192.0.2.${index}` };
  let token: string | undefined;
  let turn = index;

  async function send(method: string, path: string, body?: unknown) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      turn += 1;
      const answer = await rig
        .call(turn, method, path, { body, token, headers })
        .catch(() => undefined);
      if (answer && answer.status !== 503) {
        counts.answered += 1;
        assert.ok(
          answer.status < 500,
          `${method} ${path} gave ${answer.status}`,
        );
        return answer;
      }
      counts[answer ? 'unavailable' : 'unanswered'] += 1;
      await sleep(RETRY_PAUSE_MS);
    }
    assert.fail(`${method} ${path} was never answered`);
  }

  const email = freshEmail();
  await send('POST', '/auth/otp/request', { email });
  const code = rig.mail.lastCodeFor(email);
  token = (await send('POST', '/auth/otp/verify', { email, code })).body.token;
  return send;
}

export type Send = Awaited<ReturnType<typeof retryingClient>>;
