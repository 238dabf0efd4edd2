import { rollBackCity } from '../features/publishing/index.ts';
import { toCityId } from './arguments.ts';
import { printChanges } from './printChanges.ts';
import { publishSettings, type PublishingFlags } from './publishSettings.ts';
import { print, warn } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function rollback(
  city: string,
  flags: PublishingFlags & { to?: number },
) {
  const cityId = toCityId(city);
  const settings = await publishSettings(flags);
  const { changes, restoredVersion, chainsAtOdds } = await withDatabase(db =>
    rollBackCity({ ...settings, db, cityId, toVersion: flags.to }),
  );
  printChanges(changes);
  print(`${cityId} again serves the places of version ${restoredVersion}.`);
  for (const chain of chainsAtOdds) {
    warn(
      `The stored menu of ${chain} still differs from its restored branches. If the menu is wrong, correct and import it.`,
    );
  }
}
