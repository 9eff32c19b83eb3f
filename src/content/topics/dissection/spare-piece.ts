import { buildEquation } from '../../../diagrams/equation';
import { listCells, type GridLayout } from '../../../diagrams/grid';
import { buildPill } from '../../../diagrams/card';
import {
  formatPolyomino,
  measurePolyomino,
  parsePolyomino,
  rotatePolyomino,
} from '../../../diagrams/polyomino';
import { buildPiece, buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { getItem } from '../../../domain/lists';
import { markGreen, markOrange, markTone, sequenceShapes, translateShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  buildCheckedTrayPiece,
  buildPlacedPiece,
  buildSizeBadge,
  buildTrayPiece,
  createTray,
} from './puzzle-tray';

/** Each letter marks one piece. The pieces of a tiling differ in size. */
const TILINGS = [
  'aab/cbb/ccc',
  'aaab/cabb/cccc',
  'aabb/acbb/cccb',
  'abbb/abcc/cccc',
  'aaabb/accbb/ccccb',
  'aabbb/acccb/ccccb',
  'aabb/abbb/cccb/cccc',
];
const SPARE_PATTERNS = ['##', '###', '##./.##', '#.#/###', '###/##./#..'];
const EQUATION_Y = 168;

function buildFrame(layout: GridLayout): Shape {
  return buildPiece({ id: 'frame', cells: listCells(layout), layout, tone: 'orange', isTinted: true });
}

export const sparePiece = defineTemplate({
  id: 'dissection/spare-piece',
  title: 'One piece too many',
  kind: 'choice',
  params: {
    tilingIndex: { min: 0, max: TILINGS.length - 1 },
    spareIndex: { min: 0, max: SPARE_PATTERNS.length - 1 },
    turnCount: { min: 0, max: 3 },
  },
  deriveModel: ({ tilingIndex, spareIndex, turnCount }) => {
    const usedPieces = ['a', 'b', 'c'].map((symbol) => parsePolyomino(getItem(TILINGS, tilingIndex), symbol));
    const spare = parsePolyomino(getItem(SPARE_PATTERNS, spareIndex));
    const frameCells = usedPieces.flat();
    return {
      usedPieces,
      spare,
      frameArea: frameCells.length,
      layout: { ...measurePolyomino(frameCells), cellSize: 27 },
      tray: createTray([...usedPieces, spare], turnCount),
    };
  },
  satisfiesConstraint: ({ usedPieces, spare }) => usedPieces.every((cells) => cells.length !== spare.length),
  computeAnswer: ({ spare, turnCount }) => formatPolyomino(rotatePolyomino(spare, turnCount)),
  buildQuestion: ({ layout }) => ({
    text: 'Three of the pieces fill this box exactly. You may turn them. Which piece is left over?',
    picture: {
      shapes: [buildFrame(layout)],
      description: `A box with ${layout.rowCount} rows of ${layout.columnCount} squares.`,
    },
  }),
  buildChoices: ({ tray }) =>
    tray.map(({ cells, turnCount, tone }) => buildPieceChoice(rotatePolyomino(cells, turnCount), tone, 18)),
  buildHint: ({ layout, tray }) => {
    const scene = [buildFrame(layout), ...tray.map((piece) => buildTrayPiece(piece, layout))];
    return [
      { text: 'You do not need to try every way. Count the squares in the box.', shapes: scene },
      {
        text: 'Now add up the squares of all the pieces. How many too many are there?',
        shapes: [...scene, ...sequenceShapes(tray.map(buildSizeBadge))],
      },
    ];
  },
  buildExplanation: ({ layout, tray, spare, frameArea }) => {
    const frame = buildFrame(layout);
    const areaPill = buildPill({
      id: 'area',
      text: frameArea,
      tone: 'orange',
      fontSize: 26,
      syncWord: 'squares',
    });
    const trayPieces = tray.map((piece) => buildTrayPiece(piece, layout));
    const scene = [frame, areaPill, ...trayPieces];
    const total = frameArea + spare.length;
    const sum = tray.map(({ tone, cells }) => markTone(tone, cells.length)).join(' + ');
    const difference = `${total} − ${markOrange(frameArea)}`;
    const sumEquation = translateShapes(
      buildEquation({ id: 'sum', expression: sum, result: total, tone: 'grey' }),
      { y: EQUATION_Y },
    );
    const differenceEquation = translateShapes(
      buildEquation({ expression: difference, result: spare.length }),
      { y: EQUATION_Y },
    );
    const finalPieces = tray.flatMap((piece, index) =>
      piece.cells === spare
        ? buildCheckedTrayPiece(piece, layout)
        : [{ ...buildPlacedPiece(piece, layout), syncWord: 'others', sequenceIndex: index }],
    );
    return [
      {
        text: `Count before you try! The box holds ${markOrange(frameArea)} squares.`,
        shapes: scene,
      },
      {
        text: `The pieces have ${sum} = ${total} squares.`,
        shapes: [frame, areaPill, ...sequenceShapes(trayPieces, { emphasis: 'hop' }), ...sumEquation],
      },
      {
        text: `That is ${difference} = ${markGreen(spare.length)} squares too many.`,
        shapes: [...scene, ...differenceEquation],
      },
      {
        text: `So the piece with ${markGreen(spare.length)} squares is left over. The others slide in and fill the box.`,
        shapes: [frame, ...finalPieces, ...differenceEquation],
      },
    ];
  },
  listMistakes: ({ tray, spare }) =>
    tray.map(({ id, cells }) => ({
      answer: id,
      feedback: `Without that piece, there are too ${cells.length > spare.length ? 'few' : 'many'} squares for the box.`,
    })),
});
