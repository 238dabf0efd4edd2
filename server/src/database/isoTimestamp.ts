import type { Timestamp } from '@cheap-eats/domain';
import { sql } from 'kysely';

/** A column as the API sends it. Going through a Date costs more than the rest of a row. */
export const isoTimestamp = (column: string) =>
  sql<Timestamp>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
