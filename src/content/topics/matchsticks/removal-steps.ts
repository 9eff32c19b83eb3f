import { buildPill } from '../../../diagrams/card';
import type { Cell } from '../../../diagrams/grid';
import { buildMatchstick, buildMatchstickGroup, layOutMatchstickPile } from '../../../diagrams/matchstick';
import { listCellSticks, subtractSticks } from '../../../diagrams/matchstick-figure';
import { getBounds, markBlue, markGreen, markPink, markPurple, sequenceShapes } from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { formatCount } from '../../text';
import { listBreakingSticks, PATH_LAYOUT } from './cell-path';
import { buildCountedCells, buildLiftedStick } from './square-marks';

/** The sticks of the path, without those that open its first brokenCount cells. */
export function buildPathSticks(cells: readonly Cell[], brokenCount = 0): Shape {
  const sticks = subtractSticks(listCellSticks(PATH_LAYOUT, cells), listBreakingSticks(cells, brokenCount));
  return buildMatchstickGroup({ id: 'path', sticks });
}

export function buildSharedStickStep(cells: readonly Cell[]): Step {
  const sharedSticks = listBreakingSticks(cells, 2);
  const figure = [...buildCountedCells(PATH_LAYOUT, cells.slice(0, 2), 'pink'), buildPathSticks(cells, 2)];
  return {
    text: 'Taking a shared stick breaks two squares at once. No stick can break more.',
    frames: [[...figure, ...sharedSticks.map((stick) => buildMatchstick({ ...stick, tone: 'blue' }))]],
    shapes: [...figure, ...sharedSticks.map(buildLiftedStick)],
  };
}

export function buildRemovalSteps(cells: readonly Cell[], brokenCount: number): Step[] {
  const pairCount = Math.floor(brokenCount / 2);
  const remainingSticks = buildPathSticks(cells, brokenCount);
  const sticks = listBreakingSticks(cells, brokenCount);
  const y = getBounds([remainingSticks]).bottom + 34;
  const pile = layOutMatchstickPile({
    id: 'pile',
    count: sticks.length,
    length: PATH_LAYOUT.cellSize,
    pitch: 16,
    x: -60,
    y,
  });

  function buildFigure(removedCount: number): Shape[] {
    const positions = [...pile.slice(0, removedCount), ...sticks.slice(removedCount)];
    const shapes = sticks.map((stick, index) =>
      buildMatchstick({ ...stick, ...positions[index], id: stick.id, tone: 'blue' }),
    );
    return [remainingSticks, ...sequenceShapes(shapes, { arcHeight: 24, entrance: 'fade' })];
  }

  const pairedCells = buildCountedCells(PATH_LAYOUT, cells.slice(0, 2 * pairCount), 'pink');
  const pairStep = {
    text: `Take ${markBlue(formatCount(pairCount, 'shared stick'))} to break ${markPink(2 * pairCount)} squares.`,
    frames: [[...pairedCells.slice(0, 2), ...buildFigure(0)]],
    shapes: [...pairedCells, ...buildFigure(pairCount)],
  };
  const singleStep = {
    text: 'One more square must go. That takes one more stick.',
    shapes: [
      ...buildCountedCells(PATH_LAYOUT, cells.slice(0, brokenCount), 'pink'),
      ...buildFigure(sticks.length),
    ],
  };
  const answerStep = {
    text: `Now ${markPurple(cells.length - brokenCount)} squares are left. Tiger needs to take only ${markGreen(sticks.length)} sticks.`,
    shapes: [
      ...buildCountedCells(PATH_LAYOUT, cells.slice(brokenCount), 'purple'),
      ...buildFigure(sticks.length),
      buildPill({
        id: 'answer',
        text: `${sticks.length} sticks`,
        tone: 'green',
        fontSize: 24,
        x: 56,
        y,
        syncWord: 'only',
      }),
    ],
  };
  return brokenCount % 2 === 0 ? [pairStep, answerStep] : [pairStep, singleStep, answerStep];
}
