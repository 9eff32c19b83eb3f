import type { Template } from '../../../domain/template';
import { additionWithCarry } from './addition-with-carry';
import { coveredDigitTotal } from './covered-digit-total';
import { digitInEachColumn } from './digit-in-each-column';
import { oneHiddenDigit } from './one-hidden-digit';
import { repeatedSymbol } from './repeated-symbol';
import { subtractionWithBorrow } from './subtraction-with-borrow';
import { swappedLetters } from './swapped-letters';
import { twoLetters } from './two-letters';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  oneHiddenDigit,
  additionWithCarry,
  subtractionWithBorrow,
  digitInEachColumn,
  repeatedSymbol,
  twoLetters,
  coveredDigitTotal,
  swappedLetters,
];
