import { createHmac } from 'node:crypto';

export type KeyedHash = (purpose: string, ...parts: string[]) => Buffer;

/**
 * Codes, e-mail addresses and IP addresses are few enough to guess, so a plain
 * hash would hide nothing from someone who has a copy of the database.
 */
export const createKeyedHash =
  (secret: string): KeyedHash =>
  (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
