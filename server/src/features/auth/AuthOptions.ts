import type { Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import type { KeyedHash } from '../../keyedHash.ts';
import type { Mailer } from '../../mailer.ts';
import type { Limiter } from '../limits/index.ts';
import type { Providers } from './providers/providers.ts';

export interface AuthOptions {
  db: Db;
  clock: Clock;
  hash: KeyedHash;
  limiter: Limiter;
  mailer: Mailer;
  providers: Providers;
}
