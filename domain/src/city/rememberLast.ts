/**
 * Keeps the latest result for each owner until the other arguments change.
 * The result is dropped with its owner, so a closed city leaves nothing behind.
 */
export function rememberLast<Owner extends object, Args extends unknown[], T>(
  compute: (owner: Owner, ...args: Args) => T,
) {
  const latest = new WeakMap<Owner, { args: Args; result: T }>();

  return (owner: Owner, ...args: Args): T => {
    let entry = latest.get(owner);
    if (!entry?.args.every((arg, i) => arg === args[i])) {
      entry = { args, result: compute(owner, ...args) };
      latest.set(owner, entry);
    }
    return entry.result;
  };
}
