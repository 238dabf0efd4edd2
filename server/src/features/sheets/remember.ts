const MOST_REMEMBERED = 20_000;

/**
 * Sheets repeat themselves. Reading equal cells once, and sharing the result,
 * saves a large import most of its time and memory.
 */
export function remember<Input, Output>(
  read: (input: Input) => Output,
  keyOf: (input: Input) => string = String,
): (input: Input) => Output {
  const known = new Map<string, Output>();
  return input => {
    const key = keyOf(input);
    const remembered = known.get(key);
    if (remembered !== undefined) return remembered;

    const output = read(input);
    if (known.size < MOST_REMEMBERED) known.set(key, output);
    return output;
  };
}
