import type { Timestamp } from '../records/index.ts';

/** A save or a removal of one place. */
export interface SaveChange {
  saved: boolean;
  at: Timestamp;
}

/**
 * Stamps a change so that it beats the last one seen for that place, however
 * wrong either clock is. Stamp once: a retry that kept its stamp cannot beat
 * what happened after it.
 */
export function stampChange(now: number, lastSeen?: Timestamp): Timestamp {
  const earliest = lastSeen === undefined ? 0 : Date.parse(lastSeen) + 1;
  return new Date(Math.max(now, earliest)).toISOString();
}

/** The later change wins. A tie goes to the removal, whichever arrives first. */
export function supersedes(change: SaveChange, current?: SaveChange): boolean {
  if (!current) {
    return true;
  }
  const lead = Date.parse(change.at) - Date.parse(current.at);
  return lead > 0 || (lead === 0 && current.saved && !change.saved);
}
