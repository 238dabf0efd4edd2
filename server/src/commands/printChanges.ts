import { CITY_FACTS } from '@cheap-eats/domain';
import { CHANGE_KINDS, type Change } from '../features/catalog/index.ts';
import { grouped, print, printTable, yen } from './terminal.ts';

const EXAMPLES_OF_EACH_KIND = 10;

function describe({ kind, id, nameJa, priceYen, earlierPriceYen }: Change) {
  const was =
    earlierPriceYen && earlierPriceYen !== priceYen
      ? `${yen(earlierPriceYen)} → `
      : '';
  return `${kind} ${id} ${nameJa} ${was}${yen(priceYen)}`;
}

function countsByCity(byKind: Change[][]) {
  const counts = new Map<string, number[]>();
  byKind.forEach((ofKind, column) => {
    for (const { cityId } of ofKind) {
      const ofCity = counts.get(cityId) ?? byKind.map(() => 0);
      ofCity[column] = (ofCity[column] ?? 0) + 1;
      counts.set(cityId, ofCity);
    }
  });
  return counts;
}

/** A few changes of each kind by name, then the counts for each city. */
export function printChanges(changes: Change[]) {
  if (changes.length === 0) {
    print('No place changes.');
    return;
  }
  const byKind = CHANGE_KINDS.map(kind =>
    changes.filter(change => change.kind === kind),
  );
  for (const ofKind of byKind) {
    ofKind.slice(0, EXAMPLES_OF_EACH_KIND).map(describe).forEach(print);
    if (ofKind.length > EXAMPLES_OF_EACH_KIND) {
      print(`…and ${grouped(ofKind.length - EXAMPLES_OF_EACH_KIND)} more`);
    }
  }

  const counts = countsByCity(byKind);
  const cities = CITY_FACTS.flatMap(({ id }) => {
    const ofCity = counts.get(id);
    return ofCity ? [[id, ...ofCity]] : [];
  });
  print('');
  printTable(
    ['city', ...CHANGE_KINDS],
    [...cities, ['all', ...byKind.map(ofKind => ofKind.length)]],
  );
  print('');
}
