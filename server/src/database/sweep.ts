import type { FastifyInstance } from 'fastify';
import { HOUR_MS, type Clock } from '../clock.ts';
import type { Db } from './tables.ts';

const EXPIRING_TABLES = ['sessions', 'sign_in_codes', 'rate_limits'] as const;

/**
 * Deletes expired rows at the start and then hourly. Every query checks the
 * time itself, so a sweep that fails or runs twice changes no answer.
 */
export function sweepWhileServing(
  server: FastifyInstance,
  db: Db,
  clock: Clock,
) {
  let timer: ReturnType<typeof setInterval> | undefined;
  let sweeping: Promise<void> | undefined;

  async function sweep() {
    try {
      const now = new Date(clock.now());
      for (const table of EXPIRING_TABLES) {
        await db.deleteFrom(table).where('expires_at', '<=', now).execute();
      }
    } catch (err) {
      server.log.warn({ err }, 'Expired rows were not swept.');
    }
  }

  server.addHook('onListen', async () => {
    sweeping = sweep();
    timer = setInterval(() => (sweeping = sweep()), HOUR_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
}
