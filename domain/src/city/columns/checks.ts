// Indexed loops: on a phone, which has no JIT, they beat `every` severalfold.

export function areTexts(cells: unknown[], orNull = false): boolean {
  for (let i = 0, size = cells.length; i < size; i++) {
    if (typeof cells[i] !== 'string' && !(orNull && cells[i] === null)) {
      return false;
    }
  }
  return true;
}

export function areNumbers(cells: unknown[], min: number, max: number) {
  for (let i = 0, size = cells.length; i < size; i++) {
    const cell = cells[i];
    if (!(typeof cell === 'number' && cell >= min && cell <= max)) {
      return false;
    }
  }
  return true;
}

export const areIntegers = (cells: unknown[], min: number, max: number) =>
  cells.every(Number.isInteger) && areNumbers(cells, min, max);

export const areCodes = (cells: unknown[], tableSize: number) =>
  areIntegers(cells, 0, tableSize - 1);

export function areAscending(cells: string[]): boolean {
  for (let i = 1, size = cells.length; i < size; i++) {
    if (cells[i - 1]! >= cells[i]!) {
      return false;
    }
  }
  return true;
}
