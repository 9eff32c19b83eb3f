import { buildPill } from '../../../diagrams/card';
import { sortChoices } from '../../../diagrams/choice-review';
import { buildOutline } from '../../../diagrams/marks';
import { mirrorCells, normalizePolyomino, parsePolyomino } from '../../../diagrams/polyomino';
import { getItem, getPermutation } from '../../../domain/lists';
import {
  dimShapes,
  fitShapes,
  getShape,
  markBlue,
  markGreen,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { foldNet, getLid, NET_PATTERNS } from './cube-net';
import { buildFlatNet, buildStickerSquare, listFoldingFrames, STICKERS, type Net } from './net-pictures';

function buildFloorStep(floorName: string, flatFrame: Shape[]): Step {
  return {
    text: `Lay the paper down. Keep the ${markBlue(floorName)} flat, as the floor of a box.`,
    frames: [flatFrame],
    shapes: flatFrame.flatMap((face) =>
      [`folded-${floorName}`, 'floor-outline'].includes(face.id)
        ? [face]
        : dimShapes([{ ...face, syncWord: 'Keep' }]),
    ),
  };
}

function buildSolution(net: Net, cube: Shape[], floorName: string, lidName: string): Shape[] {
  const squares = buildFlatNet(net, 40);
  const outline = { padding: 0, strokeWidth: 5 };
  const markedNet = [
    ...squares,
    buildOutline({ id: 'floor', around: [getShape(squares, floorName)], tone: 'blue', ...outline }),
    buildOutline({ id: 'lid', around: [getShape(squares, lidName)], tone: 'green', ...outline }),
  ];
  const legend = stackHorizontally([
    [buildPill({ id: 'floor-name', text: `floor: ${floorName}`, tone: 'blue' })],
    [buildPill({ id: 'lid-name', text: `lid: ${lidName}`, tone: 'green' })],
  ]);
  return stackVertically([
    stackHorizontally([markedNet, fitShapes(cube, { width: 94, height: 110 })]),
    legend,
  ]);
}

export const oppositeFaceOnNet = defineTemplate({
  id: 'solid-geometry/opposite-face-on-net',
  title: 'Opposite faces of a folded cube',
  kind: 'choice',
  params: {
    netIndex: { min: 0, max: NET_PATTERNS.length - 1 },
    mirrorCount: { min: 0, max: 1 },
    floorIndex: { min: 0, max: 5 },
    stickerOrderIndex: { min: 0, max: 719 },
  },
  variableWords: STICKERS.map((sticker) => sticker.name),
  deriveModel: ({ netIndex, mirrorCount, floorIndex, stickerOrderIndex }) => {
    const baseCells = parsePolyomino(getItem(NET_PATTERNS, netIndex));
    const cells = mirrorCount === 1 ? normalizePolyomino(mirrorCells(baseCells, 0)) : baseCells;
    const stickers = getPermutation(STICKERS, stickerOrderIndex);
    const faces = foldNet(cells, floorIndex);
    const lid = getLid(faces);
    // The walls furthest from the floor are the most plausible wrong choices.
    const farWalls = faces
      .filter((face) => face !== lid)
      .sort((first, second) => second.depth - first.depth)
      .slice(0, 3);
    return {
      net: { cells, stickers, floorIndex },
      floorName: getItem(stickers, floorIndex).name,
      lidSticker: getItem(stickers, lid.cellIndex),
      lidDepth: lid.depth,
      wallStickers: farWalls.map((wall) => getItem(stickers, wall.cellIndex)),
    };
  },
  computeAnswer: ({ lidSticker }) => lidSticker.name,
  buildChoices: ({ lidSticker, wallStickers }) =>
    sortChoices(
      [lidSticker, ...wallStickers].map((sticker) => ({
        id: sticker.name,
        label: `The ${sticker.name}`,
        shapes: [buildStickerSquare(sticker, 56)],
      })),
    ),
  buildQuestion: ({ net, floorName }) => ({
    text: `This paper folds into a cube. Which picture ends up opposite the ${markBlue(floorName)}?`,
    picture: {
      shapes: buildFlatNet(net, 36),
      description: net.cells
        .map(
          ({ row, column }, index) =>
            `Row ${row + 1}, column ${column + 1}: ${getItem(net.stickers, index).name}.`,
        )
        .join(' '),
    },
  }),
  buildHint: ({ net, floorName }) => {
    const frames = listFoldingFrames(net);
    return [
      buildFloorStep(floorName, getItem(frames, 0)),
      {
        text: 'A square next to the floor folds up into a wall. Which square will become the lid?',
        shapes: getItem(frames, 1),
      },
    ];
  },
  buildExplanation: ({ net, floorName, lidSticker, lidDepth }) => {
    const frames = listFoldingFrames(net);
    const cornerStep = {
      text: 'A square beside a wall bends round the corner. It is a wall too.',
      frames: frames.slice(2, lidDepth - 1),
      shapes: getItem(frames, lidDepth - 1),
    };
    return [
      buildFloorStep(floorName, getItem(frames, 0)),
      { text: 'A square next to the floor folds up into a wall.', shapes: getItem(frames, 1) },
      ...(lidDepth > 2 ? [cornerStep] : []),
      {
        text: `The ${markGreen(lidSticker.name)} is on top of a wall. It folds over and becomes the lid.`,
        shapes: getItem(frames, lidDepth).map((face) => ({ ...face, syncWord: 'folds' })),
      },
      {
        text: `So the ${markGreen(lidSticker.name)} ends up opposite the ${markBlue(floorName)}.`,
        frames: frames.slice(lidDepth + 1),
        shapes: buildSolution(net, getItem(frames, -1), floorName, lidSticker.name),
      },
    ];
  },
  listMistakes: ({ wallStickers, floorName }) =>
    wallStickers.map(({ name }) => ({
      answer: name,
      feedback: `On the cube, the ${name} touches the ${floorName}. Opposite faces never touch.`,
    })),
});
