export const ONES = 0;
export const TENS = 1;
export const HUNDREDS = 2;
export const COLUMN_NAMES = ['ones', 'tens', 'hundreds'];

export function getDigit(value: number, columnIndex: number): number {
  return Math.floor(value / 10 ** columnIndex) % 10;
}

/** Returns the row of a column sum in which `character` replaces the digit of value at columnIndex. */
export function maskDigit(value: number, columnIndex: number, character: string): string {
  const row = String(value);
  const characterIndex = row.length - 1 - columnIndex;
  return row.slice(0, characterIndex) + character + row.slice(characterIndex + 1);
}

/** Returns whether the column at columnIndex of top + bottom produces a carry. */
export function hasCarry({ top, bottom }: { top: number; bottom: number }, columnIndex: number): boolean {
  const modulus = 10 ** (columnIndex + 1);
  return (top % modulus) + (bottom % modulus) >= modulus;
}
