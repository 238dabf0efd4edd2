import {
  describeProblem,
  readCatalogFiles,
  type ChainMenu,
  type Problem,
} from '../features/sheets/index.ts';
import { OperatorError } from '../OperatorError.ts';
import { callersPath } from './arguments.ts';
import { count, grouped, warn } from './terminal.ts';

export interface ReadingFlags {
  set?: string[];
  column?: string[];
  skipInvalid?: boolean;
}

interface ReadingOptions extends ReadingFlags {
  storedMenus: ChainMenu[] | (() => Promise<ChainMenu[]>);
  /** How many notices, and how many problems, to print. */
  maxLines: number;
}

function list(problems: Problem[], maxLines: number) {
  problems.slice(0, maxLines).map(describeProblem).forEach(warn);
  if (problems.length > maxLines) {
    warn(
      `…and ${grouped(problems.length - maxLines)} more, which "check" lists.`,
    );
  }
}

/** Prints the files' faults, and refuses unless they may be skipped. */
export async function readFiles(paths: string[], options: ReadingOptions) {
  const { problems, notices, ...read } = await readCatalogFiles(
    paths.map(callersPath),
    {
      now: Date.now(),
      set: options.set,
      columns: options.column,
      storedMenus: options.storedMenus,
    },
  );
  list(notices, options.maxLines);
  list(problems, options.maxLines);
  if (problems.length === 0) {
    return read;
  }

  const found = count(problems.length, 'problem');
  const canSkip =
    problems.every(problem => problem.row !== undefined) &&
    Object.values(read).some(goodRows => goodRows.length > 0);
  if (!canSkip || !options.skipInvalid) {
    const hint = canSkip
      ? ' To go on with the good rows, add --skip-invalid.'
      : '';
    throw new OperatorError(`${found}. Nothing was changed.${hint}`);
  }
  warn(`${found}. Those rows were skipped.`);
  return read;
}
