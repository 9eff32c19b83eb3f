import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacter, buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createLabel, createRect, createSprite, TONES, type Shape } from '../../../scene';

export const OWNER_NAMES: CharacterName[] = ['Koala', 'Dog', 'Tiger'];
export const MAX_APPLE_COUNT = 12;

const OWNER_PITCH = 124;
const ROW_PITCH = 56;
const APPLE_ROW = { left: -111, width: 234 };

/** `from` and `to` are indexes into OWNER_NAMES. */
export interface Transfer {
  from: number;
  to: number;
  count: number;
}

export interface Exchange {
  /** Each owner's count after all transfers. */
  share: number;
  transfers: readonly Transfer[];
}

function getOwnerX(ownerIndex: number): number {
  return (ownerIndex - 1) * OWNER_PITCH;
}

/** The owners in a row, with a labelled arrow for each transfer. */
export function buildTransferSketch(transfers: readonly Transfer[]): Shape[] {
  const owners = OWNER_NAMES.flatMap((name, index) => [
    buildCharacter({ id: name, name, size: 54, x: getOwnerX(index) }),
    createSprite({ id: `${name}-apple`, name: 'red-apple', size: 24, x: getOwnerX(index) + 20, y: -20 }),
    createLabel({ id: `${name}-name`, text: name, fontSize: 16, x: getOwnerX(index), y: -90 }),
  ]);
  const arrows = transfers.flatMap(({ from, to, count }) => {
    const { inset, y, bend } = to > from ? { inset: 34, y: -44, bend: 7 } : { inset: -14, y: 10, bend: -16 };
    const ends = { from: { x: getOwnerX(from) + inset, y }, to: { x: getOwnerX(to) - inset, y } };
    return buildArrow({ id: `transfer-${from}`, ...ends, bend, label: count, tone: 'blue', fontSize: 22 });
  });
  return [...owners, ...arrows];
}

/** Lists each owner's apple ids after the last undoneCount transfers are reversed. */
function listAppleIds({ share, transfers }: Exchange, undoneCount: number): string[][] {
  const idsByOwner = OWNER_NAMES.map((name) => range(share).map((index) => `${name}-apple-${index}`));
  for (const { from, to, count } of [...transfers].reverse().slice(0, undoneCount)) {
    getItem(idsByOwner, from).push(...getItem(idsByOwner, to).splice(-count));
  }
  return idsByOwner;
}

/** Returns the largest pitch at which every row fits throughout the exchange. */
function getApplePitch(exchange: Exchange): number {
  const rows = range(exchange.transfers.length + 1).flatMap((undoneCount) =>
    listAppleIds(exchange, undoneCount),
  );
  return APPLE_ROW.width / Math.max(...rows.map((ids) => ids.length));
}

/** A row of apples per owner. An apple keeps its id when it changes rows. */
export function buildAppleRows(exchange: Exchange, undoneCount: number, answerIndex?: number): Shape[] {
  const idsByOwner = listAppleIds(exchange, undoneCount);
  const pitch = getApplePitch(exchange);
  const bands = OWNER_NAMES.flatMap((name, ownerIndex) => {
    const y = ownerIndex * ROW_PITCH;
    const { main, tint } = TONES[ownerIndex === answerIndex ? 'green' : 'purple'];
    return [
      createRect({ id: `${name}-band`, y, width: 316, height: 50, radius: 14, fill: tint, entrance: 'fade' }),
      buildCharacterHead({ id: name, name, size: 40, x: -134, y }),
      createLabel({
        id: `${name}-count`,
        text: getItem(idsByOwner, ownerIndex).length,
        x: 140,
        y,
        fontSize: 22,
        color: main,
      }),
    ];
  });
  const apples = idsByOwner.flatMap((ids, ownerIndex) =>
    ids.map((id, index) =>
      createSprite({
        id,
        name: 'red-apple',
        size: pitch,
        x: APPLE_ROW.left + (index + 0.5) * pitch,
        y: ownerIndex * ROW_PITCH,
        syncWord: 'back',
      }),
    ),
  );
  return [...bands, ...apples];
}
