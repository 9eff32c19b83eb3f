import { range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createLabel, getBounds, getCenter, type Shape } from '../scene';
import { buildArrow } from './arrow';
import type { CharacterName } from './character';
import { buildQueue, type QueueSpan } from './queue';
import { layOutQueue, type Queue } from './queue-layout';

const ARROW_Y = 20;
const NOTE_FONT_SIZE = 16;

/** Each note is drawn only when it is given. */
interface QueueSketchProps {
  names: readonly CharacterName[];
  /** An arrow from the front to the first named animal. */
  frontNote?: string;
  /** An arrow from the back to the last named animal. */
  backNote?: string;
  /** Brackets above the line. */
  aheadNote?: string;
  betweenNote?: string;
  behindNote?: string;
  totalNote?: string;
}

/** A line for a question: its two ends and the named animals, so that its length cannot be counted. */
export function buildQueueSketch(props: QueueSketchProps): Shape[] {
  // Odd ranks hold an animal and even ranks a bush.
  const count = 2 * props.names.length + 3;
  const members = props.names.map((name, index) => ({ name, rank: 2 * index + 3 }));
  const queue: Queue = { count, members, omittedRanks: range(2, count, 2) };
  const style = { side: 'above', fontSize: NOTE_FONT_SIZE } as const;
  const brackets: QueueSpan[] = [
    { ...style, from: 1, to: 2, tone: 'blue', label: props.aheadNote },
    { ...style, from: 4, to: 4, tone: 'purple', label: props.betweenNote },
    { ...style, from: count - 1, to: count, tone: 'pink', label: props.behindNote },
    { ...style, from: 1, to: count, tone: 'purple', label: props.totalNote },
  ];
  const slots = layOutQueue(queue);
  const questionMarks = slots
    .filter((slot) => slot.isOmitted)
    .map(({ shape }) => createLabel({ id: `${shape.id}-mark`, text: '?', ...getCenter(getBounds([shape])) }));
  const slotXs = slots.map((slot) => slot.shape.x);
  const arrows = [
    {
      id: 'front-note',
      fromX: getItem(slotXs, 0),
      toX: getItem(slotXs, 2) - 5,
      tone: 'blue',
      label: props.frontNote,
    },
    {
      id: 'back-note',
      fromX: getItem(slotXs, -1),
      toX: getItem(slotXs, -3) + 5,
      tone: 'pink',
      label: props.backNote,
    },
  ] as const;
  const arrowShapes = arrows
    .filter((arrow) => arrow.label !== undefined)
    .flatMap(({ fromX, toX, ...arrow }) => {
      const endpoints = { from: { x: fromX, y: ARROW_Y }, to: { x: toX, y: ARROW_Y } };
      return buildArrow({ ...arrow, ...endpoints, bend: -7, fontSize: NOTE_FONT_SIZE });
    });
  const spans = brackets.filter((bracket) => bracket.label !== undefined);
  return [...buildQueue(queue, { spans }), ...questionMarks, ...arrowShapes];
}
