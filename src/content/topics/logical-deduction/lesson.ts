import { buildCard } from '../../../diagrams/card';
import { animateLogicTable, type LogicTable } from '../../../diagrams/logic-table';
import { buildVerdict } from '../../../diagrams/marks';
import { arrangeArray } from '../../../diagrams/token-row';
import { applyMotion, markGreen, translateShapes, type Shape, type SpriteName } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildHeads, buildLineup, buildSnacks } from './cast';
import { CREW, CREW_SNACKS, ending, SOLUTION, story } from './lesson-story';
import { oneTrueStatement } from './one-true-statement';
import { orderFromClues } from './order-from-clues';
import { seatFromNeighbours } from './seat-from-neighbours';

const CLUES = ['Cat: no carrot or doughnut', 'Pig: no carrot'];

const table: LogicTable = {
  rowHeadings: buildHeads(CREW, 50),
  columnHeadings: buildSnacks(CREW_SNACKS, 46),
  cellSize: 54,
};
const catCrosses = [
  { row: 0, column: 0 },
  { row: 0, column: 2 },
];
const catTick = { row: 0, column: 1 };
const pigCross = { row: 1, column: 0 };
const pigTick = { row: 1, column: 2 };
const frogTick = { row: 2, column: 0 };

const idea: NarratedSection = {
  kind: 'idea',
  steps: animateLogicTable(table, [
    { text: 'A detective draws a table, and crosses out what cannot be.' },
    { text: 'Cat has no carrot and no doughnut.', crosses: catCrosses },
    {
      text: `Only the ${markGreen('cookie')} is left. Tick it! Now nobody else can have it.`,
      ticks: [catTick],
      tickWord: 'Tick',
    },
    {
      text: `Pig has no carrot. That leaves the ${markGreen('doughnut')}.`,
      crosses: [pigCross],
      ticks: [pigTick],
      tickWord: 'leaves',
    },
    {
      text: `So Frog has the ${markGreen('carrot')}, and never said a word!`,
      ticks: [frogTick],
      tickWord: 'carrot',
    },
  ]),
};

/** The crew below the snacks that they get, and whether that satisfies each clue checked so far. */
function buildServing(snacks: readonly SpriteName[], verdicts: readonly boolean[]): Shape[] {
  const pitch = 96;
  const snackRow = arrangeArray(buildSnacks(snacks, 48), { columnCount: CREW.length, pitch });
  const cards = CLUES.map((text, index) =>
    buildCard({
      id: `clue-${index}`,
      text,
      tone: 'purple',
      width: 250,
      height: 32,
      fontSize: 18,
      x: -18,
      y: 30 + index * 42,
    }),
  );
  const marks = cards.flatMap(({ id, y }, index) => {
    const isCorrect = verdicts[index];
    return isCorrect === undefined
      ? []
      : [buildVerdict({ id: `${id}-verdict`, isCorrect, x: 130, y, syncWord: 'clue' })];
  });
  return [
    ...buildLineup(CREW, 60, pitch),
    ...applyMotion(translateShapes(snackRow, { y: -116 }), { arcHeight: 16 }),
    ...cards,
    ...marks,
  ];
}

const wrongSnacks: SpriteName[] = ['cookie', 'carrot', 'doughnut'];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    { text: 'Do not stop too soon! This answer fits Cat’s clue.', shapes: buildServing(wrongSnacks, [true]) },
    {
      text: 'But it breaks Pig’s clue. Poor Pig has the carrot!',
      shapes: buildServing(wrongSnacks, [true, false]),
    },
    { text: 'The right answer fits every clue.', shapes: buildServing(SOLUTION, [true, true]) },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: animateLogicTable(table, [
    { text: 'Use every clue to cross out what cannot be.', crosses: [...catCrosses, pigCross] },
    { text: 'When only one box is left, it must be right.', ticks: [catTick, pigTick, frogTick] },
  ]),
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(orderFromClues, { rankingIndex: 9, reversalBits: 4, clueOrderIndex: 1, askedIndex: 0 }),
  buildExample(seatFromNeighbours, {
    nameOrderIndex: 14,
    seatOrderIndex: 7,
    mirrorCount: 0,
    clueVariant: 1,
    clueOrderIndex: 1,
    askedIndex: 3,
  }),
  buildExample(oneTrueStatement, { patternIndex: 0, suspectOrderIndex: 9, speakerOrderIndex: 20 }),
  recap,
  ending,
];
