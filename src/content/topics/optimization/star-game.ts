import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildHighlight } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import { createCircle, TONES, type Shape } from '../../../scene';

const STAR_SIZE = 26;
const STAR_PITCH = 29;
const ROW_PITCH = 38;
const PLAYER_X = 134;

export interface StarGame {
  /** The number of stars that two turns can always be made to take: the largest move plus 1. */
  rowSize: number;
  rowCount: number;
  extraCount: number;
}

function createStars({ rowSize, rowCount, extraCount }: StarGame): Shape[] {
  return createSpriteTokens({
    id: 'star',
    name: 'star',
    count: rowSize * rowCount + extraCount,
    size: STAR_SIZE,
  });
}

export function buildPlayers(isCatCheering = false): Shape[] {
  return [
    buildCharacter({ id: 'Cat', name: 'Cat', size: 46, x: -PLAYER_X, y: 56, isCheering: isCatCheering }),
    buildCharacter({ id: 'Tiger', name: 'Tiger', size: 46, x: PLAYER_X, y: 56 }),
  ];
}

/** The stars between the players, in rows whose length differs from rowSize. */
export function buildStarPile(game: StarGame): Shape[] {
  const columnCount = game.rowSize === 7 ? 6 : 7;
  return [...buildPlayers(), ...arrangeArray(createStars(game), { columnCount, pitch: STAR_PITCH })];
}

/** The stars in full rows on panels, above the extra stars. */
export function layOutStarRows(game: StarGame): { panels: Shape[]; rows: Shape[][]; extraStars: Shape[] } {
  const stars = arrangeArray(createStars(game), {
    columnCount: game.rowSize,
    pitch: STAR_PITCH,
    rowPitch: ROW_PITCH,
  });
  const rows = range(game.rowCount).map((index) =>
    stars.slice(index * game.rowSize, (index + 1) * game.rowSize),
  );
  const panels = rows.map((around, index) =>
    buildHighlight({ id: `row-${index}`, around, tone: 'purple', padding: 4, entrance: 'fade' }),
  );
  return { panels, rows, extraStars: stars.slice(game.rowSize * game.rowCount) };
}

interface Turn {
  player: 'Cat' | 'Tiger';
  stars: Shape[];
}

/** The two turns in which Tiger takes tigerCount stars of a row and Cat takes the rest. */
export function splitRow(row: readonly Shape[], tigerCount: number): Turn[] {
  return [
    { player: 'Tiger', stars: row.slice(-tigerCount) },
    { player: 'Cat', stars: row.slice(0, -tigerCount) },
  ];
}

/** A sample game: Cat takes the extra stars, and then the rest of each row that Tiger starts. */
export function listTurns(game: StarGame): Turn[] {
  const { rows, extraStars } = layOutStarRows(game);
  const rowTurns = [...rows]
    .reverse()
    .flatMap((row, index) => splitRow(row, 1 + ((index + 1) % (game.rowSize - 1))));
  return [{ player: 'Cat', stars: extraStars }, ...rowTurns];
}

/** Cat takes catCount stars, which must differ from extraCount. Tiger's reply leaves only full rows. */
export function listLosingTurns(game: StarGame, catCount: number): Turn[] {
  const { rows, extraStars } = layOutStarRows(game);
  const stars = [...rows.flat(), ...extraStars];
  const remainingStars = stars.slice(0, -catCount);
  const tigerCount = remainingStars.length % game.rowSize;
  return [
    { player: 'Cat', stars: stars.slice(-catCount) },
    { player: 'Tiger', stars: remainingStars.slice(-tigerCount) },
  ];
}

/** The stars after playedCount turns. A taken star is on a pile below its player. */
export function buildPlayedStars(turns: readonly Turn[], playedCount: number): Shape[] {
  return turns.flatMap(({ player, stars }, turnIndex) => {
    if (turnIndex >= playedCount) return stars;
    const pileX = player === 'Cat' ? -PLAYER_X : PLAYER_X;
    const y = 76 + Math.floor(turnIndex / 2) * 20;
    return stars.map((star, index) => ({
      ...star,
      x: pileX + getCenteredOffset(index, stars.length, 6),
      y,
      scaleX: 0.75,
      scaleY: 0.75,
      arcHeight: 24,
    }));
  });
}

/** A disc behind each star, blue where Cat takes it and pink where Tiger does. */
export function buildOwnerDiscs(turns: readonly Turn[]): Shape[] {
  return turns.flatMap(({ player, stars }, sequenceIndex) => {
    const fill = TONES[player === 'Cat' ? 'blue' : 'pink'].bright;
    return stars.map(({ id, x, y }) =>
      createCircle({ id: `${id}-owner`, x, y, radius: 14, fill, sequenceIndex }),
    );
  });
}
