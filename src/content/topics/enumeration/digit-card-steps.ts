import { appendEquation } from '../../../diagrams/equation';
import { getItem } from '../../../domain/lists';
import { markGreen, type Step } from '../../../scene';
import { playFrames } from '../../play-frames';
import { listCardFrames, type CardNumbers } from './digit-cards';

export interface ListingScript {
  emptyRowsText: string;
  firstRowText: string;
}

/** Lists the numbers row by row and counts them. */
export function buildListingExplanation(numbers: CardNumbers, script: ListingScript): Step[] {
  const { rows } = numbers;
  const frames = listCardFrames(numbers);
  const rowLength = getItem(rows, 0).length;
  const expression = `${rows.length} × ${rowLength}`;
  const result = rows.length * rowLength;
  return [
    { text: script.emptyRowsText, shapes: getItem(frames, 0) },
    { text: script.firstRowText, shapes: getItem(frames, 1) },
    playFrames(`Keep going in order. Every row gets ${rowLength} numbers.`, frames.slice(2)),
    {
      text: `The list has ${expression} = ${markGreen(result)} numbers.`,
      shapes: appendEquation(getItem(frames, -1), { expression, result }),
    },
  ];
}

/** Stops after the first row. */
export function buildListingHint(numbers: CardNumbers, script: ListingScript): Step[] {
  return buildListingExplanation(numbers, script).slice(0, 2);
}
