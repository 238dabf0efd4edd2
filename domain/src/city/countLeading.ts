/** Binary search: how many positions pass a test that the later ones all fail. */
export function countLeading(size: number, passes: (i: number) => boolean) {
  let low = 0;
  let high = size;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
