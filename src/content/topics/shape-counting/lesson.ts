import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { appendEquation } from '../../../diagrams/equation';
import { listCells, type GridLayout } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';
import {
  createSprite,
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  type Shape,
  type Step,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { crossingLines } from './crossing-lines';
import { buildCellFigure, createBlockRegion, listBlocks } from './grid-regions';
import { ending, sailTally, story } from './lesson-story';
import { createRegionTally } from './region-tally';
import { segmentsOnLine } from './segments-on-line';
import { squaresInGrid } from './squares-in-grid';
import { buildRowStep, buildTally, buildTallyExplanation, type Tally } from './tally';

const WINDOW_LAYOUT: GridLayout = { rowCount: 2, columnCount: 2, cellSize: 68 };

const windowTally = createRegionTally({
  noun: 'squares',
  figure: [buildCellFigure(WINDOW_LAYOUT, listCells(WINDOW_LAYOUT))],
  regions: [1, 2]
    .flatMap((sideLength) => listBlocks(WINDOW_LAYOUT, sideLength, sideLength))
    .map((block) => createBlockRegion(WINDOW_LAYOUT, block)),
});

function buildHighlightedRow(tally: Tally, rowIndex: number, syncWord: string): Shape[] {
  return buildTally(
    tally,
    rowIndex,
    sequenceShapes(getItem(tally.rows, rowIndex).highlightedShapes, { syncWord }),
  );
}

function buildRecapStep(rowIndex: number, text: string, note: string): Step {
  const { frames, shapes } = buildRowStep(sailTally, rowIndex);
  return { text, frames, shapes: [...shapes, buildPill({ id: 'note', text: note, y: 120, fontSize: 22 })] };
}

const magnifier = createSprite({ id: 'magnifier', name: 'magnifying-glass-tilted-left', x: 90, size: 120 });

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'A good shape hunter counts by size, from the smallest to the biggest.',
      shapes: buildTally(sailTally, 0, [magnifier]),
    },
    ...buildTallyExplanation(sailTally),
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Pig counts the squares in this window. He finds ${markBlue(4)}, and stops.`,
      shapes: [
        ...buildHighlightedRow(windowTally, 0, 'finds'),
        buildCharacter({ id: 'Pig', name: 'Pig', x: 100, y: 68, size: 90 }),
      ],
    },
    {
      text: 'Too soon, Pig! The small pieces join to make one big square.',
      shapes: buildHighlightedRow(windowTally, 1, 'join'),
    },
    {
      text: `A shape with lines inside still counts. So there are ${markBlue(4)} + ${markPink(1)} = ${markGreen(5)} squares.`,
      shapes: appendEquation(buildTally(windowTally, 2), {
        expression: `${markBlue(4)} + ${markPink(1)}`,
        result: 5,
      }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    buildRecapStep(0, 'Remember, count the single pieces first.', 'Small ones first'),
    buildRecapStep(1, 'Then join pieces to make bigger shapes, one size at a time.', 'Then join pieces'),
    buildRecapStep(2, 'Do not forget the biggest one. Then add them all up.', 'Add them all up'),
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(segmentsOnLine, { dotCount: 4, spacingIndex: 1 }),
  buildExample(squaresInGrid, { firstHeight: 3, secondHeight: 3, thirdHeight: 3, fourthHeight: 0 }),
  buildExample(crossingLines, { patternIndex: 8, quarterTurnCount: 0 }),
  recap,
  ending,
];
