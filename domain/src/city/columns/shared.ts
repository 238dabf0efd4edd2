/** A column of few distinct values: row `i` holds `values[codes[i]]`. */
export interface Shared<T> {
  values: T[];
  codes: ArrayLike<number>;
}

/** Numbers distinct values in the order that they are first seen. */
export function createDictionary<T>() {
  const values: T[] = [];
  const known = new Map<string, number>();

  function codeOf(value: T): number {
    const key = JSON.stringify(value);
    let code = known.get(key);
    if (code === undefined) {
      code = values.push(value) - 1;
      known.set(key, code);
    }
    return code;
  }

  return { values, codeOf };
}

export function share<T>(column: T[]) {
  const { values, codeOf } = createDictionary<T>();
  return { values, codes: column.map(codeOf) };
}

export const valueAt = <T>({ values, codes }: Shared<T>, row: number) =>
  values[codes[row]!] as T;

/** A result for each row, worked out once for each distinct value. */
export function mapShared<T, Result>(
  { values, codes }: Shared<T>,
  compute: (value: T) => Result,
): Result[] {
  const results = values.map(compute);
  return Array.from(codes, code => results[code]!);
}
