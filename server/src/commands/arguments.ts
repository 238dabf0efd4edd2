import { resolve } from 'node:path';
import { findCity } from '../features/sheets/cells/city.ts';
import { OperatorError } from '../OperatorError.ts';

/** npm runs a script in the project's root, and notes where it was called from. */
export function callersPath(path: string): string {
  const caller = process.env.INIT_CWD;
  return caller && caller !== process.cwd() ? resolve(caller, path) : path;
}

export function toCityId(name: string): string {
  const city = findCity(name);
  if (!city) {
    throw new OperatorError(`${name} is not one of the covered cities.`);
  }
  return city.id;
}
