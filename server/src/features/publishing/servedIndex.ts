import type { City, CityFacts } from '@cheap-eats/domain';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../../OperatorError.ts';
import { indexPath } from './dataFolder.ts';
import { unlessMissing, writeAtomically } from './files.ts';

const INDEX_FORMAT = 1;

/** What publishing adds to a city's facts. */
export type Edition = Omit<City, keyof CityFacts>;

/** The edition being served for each published city, by the city's id. */
export type ServedIndex = Record<string, Edition>;

function parseIndex(
  text: string,
  path: string,
): { format: number; cities: ServedIndex } {
  try {
    return JSON.parse(text);
  } catch {
    throw new OperatorError(`${path} is damaged. Delete it and publish again.`);
  }
}

export async function readServedIndex(dataDir: string): Promise<ServedIndex> {
  const path = indexPath(dataDir);
  const text = await unlessMissing(readFile(path, 'utf8'));
  if (text === undefined) {
    return {};
  }
  const index = parseIndex(text, path);
  if (index.format !== INDEX_FORMAT) {
    throw new OperatorError(
      `${path} was written by a newer release of the server. Update this one.`,
    );
  }
  return index.cities;
}

/** The one step that makes a publish visible. */
export const writeServedIndex = (dataDir: string, cities: ServedIndex) =>
  writeAtomically(
    indexPath(dataDir),
    JSON.stringify({ format: INDEX_FORMAT, cities }),
  );
