import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { CUBE_SIDES, layOutStack, type CubeSide } from '../../../diagrams/cube-layout';
import { buildBoard, buildCubes, listCubes } from '../../../diagrams/cube-stack';
import { formatPolyomino } from '../../../diagrams/polyomino';
import { buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { getItem } from '../../../domain/lists';
import { markTone, translateShapes, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import {
  decodeHeightMap,
  describeHeightMap,
  hasCubeInEveryRow,
  measureStack,
  STACK_PARAMS,
} from './height-map';
import { countSquaresByColumn, listViewSquares } from './stack-view';
import { areChoicesDistinct, createViewChoices } from './view-choices';
import {
  buildFlatView,
  buildLitStack,
  buildSeenFaces,
  buildViewer,
  LINE_TONES,
  type ViewScene,
} from './view-pictures';

const SIDE_NAMES: Record<CubeSide, string> = { top: 'above', front: 'the front', right: 'the right side' };
const COLUMN_NAMES = ['On the left', 'In the middle', 'On the right'];
const ROW_NAMES = [
  'The front row is on Panda’s left. There',
  'In the middle',
  'The back row is on Panda’s right. There',
];

function buildLineStep(scene: ViewScene, lineLength: number, lineIndex: number): Step {
  const lineName = getItem(scene.side === 'right' ? ROW_NAMES : COLUMN_NAMES, lineIndex);
  const subject = scene.side === 'top' ? 'the tower tops show' : 'the tallest tower shows';
  return {
    text: `${lineName}, ${subject} ${markTone(getItem(LINE_TONES, lineIndex), formatCount(lineLength, 'square'))}.`,
    shapes: [...buildLitStack(scene, lineIndex + 1), ...buildViewer(scene, 'Panda')],
  };
}

export const viewOfStack = defineTemplate({
  id: 'solid-geometry/view-of-stack',
  title: 'Top, front and side views',
  kind: 'choice',
  params: { ...STACK_PARAMS, sideIndex: { min: 0, max: 2 }, changedColumn: { min: 0, max: 2 } },
  deriveModel: ({ sideIndex, changedColumn, ...stackParams }) => {
    const heights = decodeHeightMap(stackParams);
    const side = getItem(CUBE_SIDES, sideIndex);
    const squares = listViewSquares(heights, side);
    const lineLengths = countSquaresByColumn(squares);
    const layout = layOutStack(measureStack(heights), { width: 160, height: 180 });
    const views = createViewChoices(lineLengths, side, changedColumn);
    return { heights, side, squares, lineLengths, views, scene: { heights, side, layout } };
  },
  satisfiesConstraint: ({ heights, views, side }) =>
    (side !== 'right' || hasCubeInEveryRow(heights)) &&
    measureStack(heights).levelCount > 1 &&
    areChoicesDistinct(views, side),
  computeAnswer: ({ views }) => formatPolyomino(views.correct),
  buildChoices: ({ views }) =>
    sortChoices(Object.values(views).map((cells) => buildPieceChoice(cells, 'purple', 22))),
  buildQuestion: ({ heights, side }) => {
    const size = measureStack(heights);
    const layout = layOutStack(size, { height: side === 'top' ? 100 : 114 });
    const cubes = buildCubes(listCubes(heights, 'purple'), layout);
    return {
      text: `Panda looks at these cubes from ${markTone('red', SIDE_NAMES[side])}. What does Panda see?`,
      picture: {
        shapes: [buildBoard(size, layout), ...cubes, ...buildViewer({ heights, side, layout }, 'Panda')],
        description: describeHeightMap(heights),
      },
    };
  },
  buildHint: ({ scene, lineLengths }) => [
    {
      text: 'Panda sees only the faces that the arrow points at. Take one line of towers at a time.',
      shapes: [...buildLitStack(scene, 0), ...buildViewer(scene, 'Panda')],
    },
    buildLineStep(scene, getItem(lineLengths, 0), 0),
  ],
  buildExplanation: ({ scene, squares, lineLengths }) => {
    const lineSteps = lineLengths.map((lineLength, lineIndex) => buildLineStep(scene, lineLength, lineIndex));
    const litStack = getItem(lineSteps, -1).shapes;
    const flatView = translateShapes(buildFlatView(squares, 30), { x: 86, y: -22 });
    return [
      ...lineSteps,
      {
        text: 'Lay those squares flat, side by side. That is what Panda sees.',
        frames: [[...litStack, ...buildSeenFaces(scene)]],
        shapes: [...translateShapes(litStack, { x: -62 }), ...attachVerdict(flatView, true)],
      },
    ];
  },
  listMistakes: ({ views, side }) => [
    {
      answer: formatPolyomino(views.changed),
      feedback: 'One line in that picture has the wrong number of squares.',
    },
    {
      answer: formatPolyomino(views.variant),
      feedback:
        side === 'top'
          ? 'From above, each tower shows exactly one square.'
          : 'That swaps Panda’s left and right.',
    },
  ],
});
