import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '../../dev/mailCatcher.ts';
import { importRestaurants } from '../../server/src/features/catalog/index.ts';
import { publishCatalog } from '../../server/src/features/publishing/index.ts';
import { apiClient, type CallOptions } from '../support/apiClient.ts';
import { createTestDatabase } from '../support/database.ts';
import { makeRestaurant } from '../support/restaurants.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';

export const PLACES = Array.from({ length: 20 }, () => makeRestaurant());
export const CITY_PATH = '/cities/tokyo/restaurants';

/** Two production API processes, whose links to one database and one mail server can break. */
export async function startRig() {
  const { db, url, drop } = await createTestDatabase({ migrated: false });
  const dataDir = await mkdtemp(join(tmpdir(), 'cheap-eats-'));
  const mail = await startMailCatcher();
  const databaseLink = await startTcpProxy(url);
  const mailLink = await startTcpProxy(mail.url);
  const processes: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  /** On the port that it had before, as under a supervisor. */
  async function start(index: number) {
    const before = processes[index];
    processes[index] = await startServerProcess({
      PORT: before ? new URL(before.url).port : '0',
      DATABASE_URL: databaseLink.url,
      SMTP_URL: mailLink.url,
      DATA_DIR: dataDir,
      TRUST_PROXY: 'loopback',
    });
  }

  async function close() {
    await Promise.all(processes.map(server => server.stop('SIGKILL')));
    await Promise.all([databaseLink.close(), mailLink.close(), mail.close()]);
    await Promise.all([drop(), rm(dataDir, { recursive: true })]);
  }

  return {
    databaseLink,
    mailLink,
    mail,
    start,
    close,
    stop: (index: number, signal: NodeJS.Signals) =>
      processes[index]!.stop(signal),
    async publish() {
      await importRestaurants(db, PLACES);
      await publishCatalog({ db, dataDir, tileSource: null });
    },
    /** Even turns go to the first process, odd ones to the second. */
    call: (turn: number, method: string, path: string, options?: CallOptions) =>
      apiClient(processes[turn % 2]!.url, mail).call(method, path, options),
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
