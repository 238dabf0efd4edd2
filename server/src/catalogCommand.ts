import { Command, InvalidArgumentError } from 'commander';
import { explainFailure, ignoreClosedPipe } from './commands/terminal.ts';
import { runCommand } from './OperatorError.ts';

const collect = (value: string, earlier: string[] = []) => [...earlier, value];

function countingNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new InvalidArgumentError('It must be a whole number from 1.');
  }
  return Number(text);
}

/** Loads a command only when it runs, so that `check` never waits for the rest. */
const lazily =
  <Args extends unknown[]>(
    load: () => Promise<{ default: (...args: Args) => Promise<void> }>,
  ) =>
  async (...args: Args) =>
    (await load()).default(...args);

const program = new Command('catalog').description(
  'Keeps the restaurant catalogue. See docs/catalogue.md.',
);

const readingCommand = (name: string) =>
  program
    .command(name)
    .argument('<file...>', 'places or chain menus, as CSV, TSV, xlsx or JSON')
    .option(
      '--set <field=value>',
      'a value for a column that a file lacks',
      collect,
    )
    .option('--column <heading=field>', 'what an odd heading means', collect)
    .option('--skip-invalid', 'go on with the good rows');

const publishingCommand = (name: string) =>
  program.command(name).option('--no-tiles', 'make packs without streets');

readingCommand('check')
  .description('read files and name their faults, changing nothing')
  .option('--json', 'print the records that the files would give')
  .action(lazily(() => import('./commands/check.ts')));

readingCommand('import')
  .description('add or update places and menus, all or nothing')
  .option('--credit <text>', 'a source that the app credits', collect)
  .option('--dry-run', 'show what would change')
  .action(lazily(() => import('./commands/import.ts')));

program
  .command('remove')
  .description('delist places')
  .argument('<id...>')
  .action(lazily(() => import('./commands/remove.ts')));

publishingCommand('publish')
  .description('give each changed city a new version')
  .option('--allow-drop', 'let a city lose over a fifth of its places')
  .action(lazily(() => import('./commands/publish.ts')));

publishingCommand('rollback')
  .description("restore a city's earlier data and publish it as a new version")
  .argument('<city>')
  .option(
    '--to <version>',
    'by default, the one before the last change',
    countingNumber,
  )
  .action(lazily(() => import('./commands/rollback.ts')));

program
  .command('export')
  .description('write a sheet that imports back unchanged')
  .argument('<file>', 'ending in .xlsx or .csv')
  .option('--city <city>', 'only this city')
  .addOption(
    program
      .createOption('--menus', 'the chain menus instead')
      .conflicts('city'),
  )
  .option('--overwrite', 'replace the file if it exists')
  .action(lazily(() => import('./commands/export.ts')));

program
  .command('status')
  .description("show counts and price ages, or one city's versions")
  .argument('[city]')
  .action(lazily(() => import('./commands/status.ts')));

program
  .command('recheck')
  .description('list reported places first, then the oldest prices')
  .option('--city <city>', 'only this city')
  .option('--limit <count>', 'how many to list', countingNumber, 50)
  .action(lazily(() => import('./commands/recheck.ts')));

program
  .command('reports')
  .description("list users' open reports")
  .option('--dismiss <id...>', "close these places' reports instead")
  .action(lazily(() => import('./commands/reports.ts')));

process.stdout.on('error', ignoreClosedPipe);
process.stderr.on('error', ignoreClosedPipe);
await runCommand(() => program.parseAsync().catch(explainFailure));
