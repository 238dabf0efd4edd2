import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runCommand } from '../../server/src/OperatorError.ts';
import { atOnce } from '../support/answers.ts';
import { retryingClient } from './retryingClient.ts';
import { startRig, type Rig } from './rig.ts';
import { SCENARIOS } from './scenarios.ts';
import { runWorkload } from './workload.ts';

const CLIENTS = 200;
const CALM_MS = 2000;

const { values: flags } = parseArgs({ options: { seed: { type: 'string' } } });
const seed = flags.seed ? Number(flags.seed) : randomInt(2 ** 30);

async function check(title: string, work: Promise<unknown>) {
  await work;
  console.log(`ok  ${title}`);
}

async function runFaults(rig: Rig) {
  await check(
    'two processes migrate one database at once',
    atOnce(2, rig.start),
  );
  await rig.publish();

  const counts = { answered: 0, unavailable: 0, unanswered: 0 };
  const clients = await atOnce(CLIENTS, index =>
    retryingClient(rig, index, counts),
  );
  const load = new AbortController();
  const outcomes = Promise.allSettled(
    clients.map((send, index) =>
      runWorkload(rig, send, seed + index, load.signal),
    ),
  );
  try {
    for (const [title, scenario] of Object.entries(SCENARIOS)) {
      await sleep(CALM_MS);
      await check(title, scenario(rig));
    }
  } finally {
    load.abort();
  }
  for (const outcome of await outcomes) {
    if (outcome.status === 'rejected') {
      throw outcome.reason;
    }
  }
  console.log(
    'ok  no acknowledged write is lost or doubled, and no call gave a 500',
  );
  console.log(
    `${counts.answered} calls were answered; ${counts.unavailable} tries were repeated after a 503, and ${counts.unanswered} after no answer.`,
  );
}

await runCommand(async () => {
  console.log(`${CLIENTS} clients, seed ${seed}`);
  const rig = await startRig();
  process.once('SIGINT', () => rig.close().finally(() => process.exit(130)));
  await runFaults(rig).finally(rig.close);
});
