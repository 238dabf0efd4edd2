import { placesToRecheck } from '../features/reports/index.ts';
import { toCityId } from './arguments.ts';
import { printTable, yen } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function recheck(flags: { city?: string; limit: number }) {
  const cityId = flags.city && toCityId(flags.city);
  const places = await withDatabase(db =>
    placesToRecheck(db, { cityId, limit: flags.limit }),
  );
  printTable(
    ['id', 'city', 'price', 'checked', 'reports', 'name'],
    places.map(place => [
      place.id,
      place.city_id,
      yen(place.price_yen),
      place.price_checked_at,
      place.reports ? `${place.reports}: ${place.kinds}` : '',
      place.inherits.includes('price')
        ? `${place.name_ja} (menu of ${place.chain})`
        : place.name_ja,
    ]),
  );
}
