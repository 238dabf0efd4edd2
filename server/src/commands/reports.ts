import { dismissReports, listOpenReports } from '../features/reports/index.ts';
import { count, print, printTable, yen } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function reports({ dismiss }: { dismiss?: string[] }) {
  if (dismiss) {
    const dismissed = await withDatabase(db => dismissReports(db, dismiss));
    print(`Dismissed ${count(dismissed, 'report')}.`);
    return;
  }
  const open = await withDatabase(listOpenReports);
  if (open.length === 0) {
    print('No open reports.');
    return;
  }
  printTable(
    ['received', 'id', 'city', 'kind', 'listed', 'reported', 'name and note'],
    open.map(report => [
      report.received_on,
      report.restaurant_id,
      report.city_id,
      report.kind,
      yen(report.listed_price),
      report.reported_price ? yen(report.reported_price) : '',
      report.note ? `${report.name_ja}: ${report.note}` : report.name_ja,
    ]),
  );
}
