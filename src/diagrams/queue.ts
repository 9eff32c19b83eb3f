import { createRect, getBounds, type Motion, type Shape, type Tone } from '../scene';
import { buildBracket } from './bracket';
import { buildBadge, buildHighlight } from './marks';
import { FLAG_WIDTH, layOutQueue, type Queue, type QueueSlot } from './queue-layout';
import { buildStandingSprite } from './story';

export interface QueueSpan extends Motion {
  from: number;
  to: number;
  side: 'above' | 'below';
  tone: Tone;
  /** With a label the span is a bracket. Without one, its animals are counted from `from` to `to`. */
  label?: string | number;
}

interface QueueOptions {
  spans?: readonly QueueSpan[];
  /** Animals behind this rank are not drawn yet. */
  lastVisibleRank?: number;
}

function buildSpan(slots: readonly QueueSlot[], { from, to, label, ...span }: QueueSpan): Shape[] {
  const id = `span-${span.side}-${span.tone}-${from}`;
  const spanSlots = slots.filter(({ rank }) => rank >= Math.min(from, to) && rank <= Math.max(from, to));
  const around = spanSlots.map((slot) => slot.shape);
  const lineBounds = getBounds(slots.map((slot) => slot.shape));
  const isAbove = span.side === 'above';
  if (label !== undefined) {
    const spanBounds = getBounds(around);
    const offset = isAbove ? spanBounds.top - lineBounds.top : lineBounds.bottom + 3 - spanBounds.bottom;
    return buildBracket({ ...span, id, around, label, offset });
  }
  const y = isAbove ? lineBounds.top - 15 : lineBounds.bottom + 19;
  const animalSlots = spanSlots.filter((slot) => !slot.isOmitted);
  if (from > to) animalSlots.reverse();
  return animalSlots.map(({ rank, shape }, sequenceIndex) =>
    buildBadge({
      ...span,
      id: `${id}-${rank}`,
      text: Math.abs(rank - from) + 1,
      x: shape.x,
      y,
      sequenceIndex,
    }),
  );
}

/** A line of animals behind a flag, with its members highlighted. */
export function buildQueue(
  queue: Queue,
  { spans = [], lastVisibleRank = queue.count }: QueueOptions = {},
): Shape[] {
  const slots = layOutQueue(queue);
  const { left, right } = getBounds(slots.map((slot) => slot.shape));
  const groundWidth = right - left + FLAG_WIDTH;
  const memberRanks = queue.members.map((member) => member.rank);
  const visibleSlots = slots.filter((slot) => slot.rank <= lastVisibleRank);
  const members = visibleSlots.filter((slot) => memberRanks.includes(slot.rank)).map((slot) => slot.shape);
  const others = visibleSlots.filter((slot) => !memberRanks.includes(slot.rank)).map((slot) => slot.shape);
  return [
    createRect({
      id: 'ground',
      y: 2,
      width: groundWidth,
      height: 8,
      radius: 4,
      fill: '#C9EDB2',
      entrance: 'fade',
    }),
    buildStandingSprite({ id: 'flag', name: 'triangular-flag', x: left - FLAG_WIDTH / 2, y: 1, size: 30 }),
    ...members.map((member) =>
      buildHighlight({ id: `${member.id}-highlight`, around: [member], padding: 1 }),
    ),
    ...others,
    ...members,
    ...spans.flatMap((span) => buildSpan(slots, span)),
  ];
}
