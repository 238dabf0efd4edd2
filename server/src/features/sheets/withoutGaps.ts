/** Drops undefined fields, so that a record equals its copy from JSON or the database. */
export function withoutGaps<T extends object>(record: T): T {
  const kept: Partial<T> = {};
  for (const key in record) {
    if (record[key] !== undefined) kept[key] = record[key];
  }
  return kept as T;
}
