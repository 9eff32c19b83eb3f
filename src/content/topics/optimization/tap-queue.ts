import { sumBy } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacter, buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildStandingSprite } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import { createLabel, createPath, getBounds, getShape, TONES, type Shape } from '../../../scene';
import { buildLane, type Task } from './time-bars';

const TURN_SYNC_WORDS = ['first', 'second', 'last'];

export interface Customer extends Task {
  id: CharacterName;
}

/** Returns the minutes that each customer waits before its own turn starts. */
export function listWaitsMin(queue: readonly Customer[]): number[] {
  return queue.map((_, index) => sumBy(queue.slice(0, index), ({ durationMin }) => durationMin));
}

/** A tap and three customers, each with a bucket whose size grows with durationMin. */
export function buildTapScene(customers: readonly Customer[]): Shape[] {
  const customerShapes = customers.flatMap(({ id, durationMin, tone }, index) => {
    const x = -66 + index * 88;
    return [
      buildCharacter({ id: `${id}-body`, name: id, size: 56, x: x - 12 }),
      buildStandingSprite({ id: `${id}-bucket`, name: 'bucket', size: 24 + 2.5 * durationMin, x: x + 24 }),
      buildPill({ id: `${id}-duration`, text: `${durationMin} min`, tone, x, y: 26 }),
    ];
  });
  return [
    createPath({ id: 'water', data: 'M-126 -58V-4', stroke: TONES.blue.bright, strokeWidth: 6 }),
    createPath({ id: 'handle', data: 'M-148 -94h16M-140 -94v10', stroke: TONES.red.bright, strokeWidth: 5 }),
    createPath({
      id: 'tap',
      data: 'M-152 -3V-70q0 -10 10 -10h6q10 0 10 10v8',
      stroke: TONES.grey.main,
      strokeWidth: 11,
    }),
    ...customerShapes,
  ];
}

/** One lane per customer. With showsWaits, a dashed bar repeats each earlier turn in the lanes below it. */
export function buildTurnLanes(queue: readonly Customer[], { showsWaits }: { showsWaits: boolean }): Shape[] {
  const axis = { maxDurationMin: sumBy(queue, ({ durationMin }) => durationMin), laneHeight: 42 };
  return queue.flatMap((customer, laneIndex) => {
    const heading = buildCharacterHead({ id: `${customer.id}-head`, name: customer.id, size: 42 });
    const waits = queue.slice(0, laneIndex).map((earlier): Task => ({
      ...earlier,
      id: `${customer.id}-after-${earlier.id}`,
      isIdle: true,
      sequenceIndex: laneIndex,
    }));
    if (showsWaits) return buildLane(axis, { laneIndex, heading, tasks: [...waits, customer] });
    const startMin = sumBy(waits, ({ durationMin }) => durationMin);
    return buildLane(axis, { laneIndex, heading, startMin, tasks: [customer] });
  });
}

/** The lanes with their waits. A label below each turn gives the number of customers who wait through it. */
export function buildWeightedLanes(queue: readonly Customer[]): Shape[] {
  const lanes = buildTurnLanes(queue, { showsWaits: true });
  const y = getBounds(lanes).bottom + 16;
  const weights = queue.map(({ id, tone }, index) =>
    createLabel({
      id: `weight-${index}`,
      text: `×${queue.length - 1 - index}`,
      x: getShape(lanes, id).x,
      y,
      color: TONES[tone].main,
      syncWord: getItem(TURN_SYNC_WORDS, index),
    }),
  );
  return [...lanes, ...weights];
}
