export const atOnce = <Result>(
  count: number,
  start: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length: count }, (_, index) => start(index)));

/** How many answers had each status, such as `{201: 5, 422: 15}`. */
export function tally(answers: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of answers) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
