import { markTone, type Tone } from '../../../scene';

export function isOdd(value: number): boolean {
  return value % 2 === 1;
}

/** Odd is pink and even is blue throughout the topic. */
export function getParityTone(value: number): Tone {
  return isOdd(value) ? 'pink' : 'blue';
}

/** Returns "odd" or "even" in its tone. */
export function formatParity(value: number): string {
  return markTone(getParityTone(value), isOdd(value) ? 'odd' : 'even');
}

export function describeRemainder(count: number): string {
  return isOdd(count) ? 'One is left over' : 'None is left over';
}

/** Returns the binary digit of mask at index, 0 or 1. */
export function getBit(mask: number, index: number): number {
  return (mask >> index) & 1;
}
