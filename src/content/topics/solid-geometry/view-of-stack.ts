import { sortChoices } from '../../../diagrams/choice-review';
import { CUBE_SIDES, layOutStack, type CubeSide } from '../../../diagrams/cube-layout';
import { formatPolyomino } from '../../../diagrams/polyomino';
import { buildPieceChoice } from '../../../diagrams/polyomino-piece';
import { getItem } from '../../../domain/lists';
import { markRed } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  decodeHeightMap,
  describeHeightMap,
  hasCubeInEveryRow,
  measureStack,
  STACK_PARAMS,
} from './height-map';
import { countSquaresByColumn, listViewSquares } from './stack-view';
import { areChoicesDistinct, createViewChoices } from './view-choices';
import { buildHighlightedStack, buildViewedStack, buildViewer } from './view-pictures';
import { buildFlatViewStep, buildLineStep } from './view-steps';

const SIDE_NAMES: Record<CubeSide, string> = { top: 'above', front: 'the front', right: 'the right side' };
/** A viewer above the stack takes the picture height of one level. */
const MAX_TOWER_HEIGHTS: Record<CubeSide, number> = { top: 2, front: 3, right: 3 };

export const viewOfStack = defineTemplate({
  id: 'solid-geometry/view-of-stack',
  title: 'Top, front and side views',
  kind: 'choice',
  params: { ...STACK_PARAMS, sideIndex: { min: 0, max: 2 }, changedColumn: { min: 0, max: 2 } },
  deriveModel: ({ sideIndex, changedColumn, ...stackParams }) => {
    const side = getItem(CUBE_SIDES, sideIndex);
    const heights = decodeHeightMap(stackParams).map((rowHeights) =>
      rowHeights.map((height) => Math.min(height, MAX_TOWER_HEIGHTS[side])),
    );
    const lineLengths = countSquaresByColumn(listViewSquares(heights, side));
    const layout = layOutStack(measureStack(heights), { width: 150, height: 180 });
    const views = createViewChoices(lineLengths, side, changedColumn);
    return { heights, side, lineLengths, views, scene: { heights, side, layout } };
  },
  satisfiesConstraint: ({ heights, lineLengths, views, side }) =>
    new Set(lineLengths).size > 1 &&
    (side !== 'right' || hasCubeInEveryRow(heights)) &&
    measureStack(heights).levelCount > 1 &&
    areChoicesDistinct(views, side),
  computeAnswer: ({ views }) => formatPolyomino(views.correct),
  buildChoices: ({ views }) =>
    sortChoices(Object.values(views).map((cells) => buildPieceChoice(cells, 'yellow', 16))),
  buildQuestion: ({ heights, side }) => ({
    text: `What does Panda see from ${markRed(SIDE_NAMES[side])}?`,
    picture: { shapes: buildViewedStack(heights, side, 'Panda'), description: describeHeightMap(heights) },
  }),
  buildHint: ({ scene, lineLengths }) => [
    {
      text: 'Panda sees only the faces that the arrow points at. Take one line of towers at a time.',
      shapes: [...buildHighlightedStack(scene, 0), ...buildViewer(scene, 'Panda')],
    },
    buildLineStep(scene, getItem(lineLengths, 0), 0),
  ],
  buildExplanation: ({ scene, lineLengths }) => [
    ...lineLengths.map((lineLength, lineIndex) => buildLineStep(scene, lineLength, lineIndex)),
    buildFlatViewStep(scene),
  ],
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
