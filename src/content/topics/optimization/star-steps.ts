import { range } from 'es-toolkit';

import { buildOutline } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { markGreen, markPurple, type Step } from '../../../scene';
import { playFrames } from '../../play-frames';
import { formatCount } from '../../text';
import {
  buildOwnerDiscs,
  buildPlayedStars,
  buildPlayers,
  buildStarPile,
  layOutStarRows,
  listLosingTurns,
  listTurns,
  splitRow,
  type StarGame,
} from './star-game';

export function buildEndgameSteps({ rowSize }: StarGame): Step[] {
  const players = buildPlayers();
  const lastRow = layOutStarRows({ rowSize, rowCount: 1, extraCount: 0 });
  const replies = layOutStarRows({ rowSize, rowCount: rowSize - 1, extraCount: 0 });
  const replyDiscs = buildOwnerDiscs(replies.rows.flatMap((row, index) => splitRow(row, index + 1)));
  return [
    {
      text: `Think about the end. If Cat leaves ${markPurple(rowSize)} stars, Tiger cannot take them all.`,
      shapes: [...players, ...lastRow.panels, ...lastRow.rows.flat()],
    },
    {
      text: 'Pink shows what Tiger can take. Every time, Cat takes the rest and wins.',
      shapes: [...players, ...replies.panels, ...replyDiscs, ...replies.rows.flat()],
    },
  ];
}

export function buildSampleGameSteps(game: StarGame): Step[] {
  const turns = listTurns(game);
  const board = [...buildPlayers(), ...layOutStarRows(game).panels];
  const frames = range(turns.length + 1).map((playedCount) => [
    ...board,
    ...buildPlayedStars(turns, playedCount),
  ]);
  return [
    playFrames(
      `So make rows of ${markPurple(game.rowSize)}. That leaves ${markGreen(game.extraCount)} extra.`,
      [buildStarPile(game), ...frames.slice(0, 1)],
    ),
    playFrames('Cat takes the short row, and leaves only full rows.', frames.slice(1, 2)),
    playFrames('Each time Tiger starts a row, Cat finishes it. So Cat gets the last star!', frames.slice(2)),
  ];
}

export function buildLosingMoveStep(game: StarGame): Step {
  const { panels, rows, extraStars } = layOutStarRows(game);
  const catCount = game.extraCount === 1 ? 2 : 1;
  const discs = buildOwnerDiscs(listLosingTurns(game, catCount));
  const board = [...buildPlayers(), ...panels];
  const stars = [...rows.flat(), ...extraStars];
  return {
    text: 'After any other start, Tiger can leave full rows and win.',
    frames: [[...board, ...stars]],
    shapes: appendNote([...board, ...discs, ...stars], { text: `Take ${catCount}? Tiger wins`, tone: 'red' }),
  };
}

export function buildWinningMoveStep(game: StarGame): Step {
  const { panels, rows, extraStars } = layOutStarRows(game);
  const summary = [
    ...buildPlayers(true),
    ...panels,
    ...buildOwnerDiscs(listTurns(game)),
    ...rows.flat(),
    ...extraStars,
    buildOutline({ id: 'first-move', around: extraStars, tone: 'green', syncWord: 'first' }),
  ];
  return {
    text: `So Cat must first take ${markGreen(formatCount(game.extraCount, 'star'))}.`,
    shapes: appendNote(summary, { text: `Take ${game.extraCount} first`, tone: 'green', syncWord: 'take' }),
  };
}
