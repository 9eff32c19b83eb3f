import { buildPill } from '../../../diagrams/card';
import { buildOutline } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import {
  applyMotion,
  createGroup,
  fitShapes,
  getShape,
  markBlue,
  markGreen,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { createFolding, type Folding } from './net-folding';
import { buildFlatNet, type Net } from './net-pictures';

const FIRST_FOLD_TEXT = 'A square next to the floor folds up into a wall.';

function buildBaseStep(net: Net, { rotationDeg, frames }: Folding, baseName: string): Step {
  const paper = createGroup({ id: 'paper', children: buildFlatNet(net, 42) });
  return {
    text: `Lay the paper down. Keep the ${markBlue(baseName)} flat, as the floor of a box.`,
    frames: [[paper], [{ ...paper, rotation: rotationDeg }]],
    shapes: getItem(frames, 0),
  };
}

function buildSolution(net: Net, cube: readonly Shape[], baseName: string, topName: string): Shape[] {
  const squares = fitShapes(buildFlatNet(net, 40), { width: 176, height: 132 });
  const outline = { padding: 0, strokeWidth: 5 };
  const markedNet = [
    ...squares,
    buildOutline({ id: 'base', around: [getShape(squares, baseName)], tone: 'blue', ...outline }),
    buildOutline({ id: 'top', around: [getShape(squares, topName)], tone: 'green', ...outline }),
  ];
  const labeledCube = stackVertically(
    [
      [buildPill({ id: 'top-label', text: 'lid', tone: 'green' })],
      fitShapes(cube, { width: 112, height: 130 }),
      [buildPill({ id: 'base-label', text: 'floor', tone: 'blue' })],
    ],
    4,
  );
  return stackHorizontally([markedNet, labeledCube]);
}

export function buildFoldingHint(net: Net, baseName: string): Step[] {
  const folding = createFolding(net);
  return [
    buildBaseStep(net, folding, baseName),
    { text: `${FIRST_FOLD_TEXT} Which square will become the lid?`, shapes: getItem(folding.frames, 1) },
  ];
}

export function buildFoldingExplanation(net: Net, baseName: string, topName: string): Step[] {
  const folding = createFolding(net);
  const cornerFrames = folding.frames.slice(2, -1);
  const cornerSteps = cornerFrames.slice(-1).map((shapes) => ({
    text: 'A square beside a wall bends round the corner. It is a wall too.',
    frames: cornerFrames.slice(0, -1),
    shapes,
  }));
  return [
    buildBaseStep(net, folding, baseName),
    { text: FIRST_FOLD_TEXT, shapes: getItem(folding.frames, 1) },
    ...cornerSteps,
    {
      text: `The ${markGreen(topName)} is on top of a wall. It folds over and becomes the lid.`,
      shapes: applyMotion(getItem(folding.frames, -1), { syncWord: 'folds' }),
    },
    {
      text: `So the ${markGreen(topName)} ends up opposite the ${markBlue(baseName)}.`,
      frames: [folding.closedCube],
      shapes: buildSolution(net, folding.transparentCube, baseName, topName),
    },
  ];
}
