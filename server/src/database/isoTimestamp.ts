/** SQL for a column as the API sends it. Going through a Date costs more than the rest of a row. */
export const isoTimestamp = (column: `${string}_at`) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
