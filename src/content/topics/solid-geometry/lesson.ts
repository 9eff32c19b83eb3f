import { buildPill } from '../../../diagrams/card';
import { layOutStack } from '../../../diagrams/cube-layout';
import { listCubes, type Cube, type HeightMap } from '../../../diagrams/cube-stack';
import { appendEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { countStackCubes } from './count-stack-cubes';
import { fillTheBox } from './fill-the-box';
import { buildGlassBox, buildLayers, listFilledCubes } from './glass-box';
import { measureStack } from './height-map';
import { ending, LOOKOUT, story } from './lesson-story';
import { squaresFromMap } from './squares-from-map';
import { buildTowerRows, buildTowers, buildVisibleCubeBadges, listMarkedCubes } from './tower-pictures';

const cubes = listMarkedCubes(LOOKOUT, 'blue');
const towers = buildTowers(LOOKOUT, cubes, 200);
const rows = buildTowerRows(LOOKOUT, cubes);
const pulsingCubes = cubes.map((cube): Cube =>
  cube.tone === 'pink' ? { ...cube, emphasis: 'pulse', syncWord: 4 } : cube,
);
const rowSum = [6, 3, 1].map(markBlue).join(' + ');

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Here is Lion’s lookout. A cube cannot float, so what holds the high ones up?',
      shapes: towers.stack,
    },
    {
      text: `Slide the rows apart. Look! ${markPink('4 cubes')} were hiding underneath.`,
      frames: [rows.stack],
      shapes: appendNote(buildTowerRows(LOOKOUT, pulsingCubes).stack, {
        text: '4 hidden cubes',
        tone: 'pink',
        syncWord: 4,
      }),
    },
    {
      text: 'Every tower reaches down to the ground. Write its height on top.',
      shapes: [...rows.stack, ...sequenceShapes(rows.badges, { syncWord: 'Write' })],
    },
    {
      text: `Add the heights, row by row. ${rowSum} = ${markGreen(10)} cubes.`,
      shapes: appendEquation([...rows.stack, ...rows.badges, ...rows.totals], {
        expression: rowSum,
        result: 10,
      }),
    },
    {
      text: 'Push the rows back. The numbers still count the hidden cubes for you!',
      shapes: [...towers.stack, ...towers.badges],
    },
  ],
};

const BLOCK: HeightMap = [
  [2, 2],
  [2, 2],
];
const BLOCK_HEIGHT = 150;
const blockCubes = listMarkedCubes(BLOCK, 'green');
const block = buildTowers(BLOCK, blockCubes, BLOCK_HEIGHT);
const blockLayout = layOutStack(measureStack(BLOCK), { height: BLOCK_HEIGHT });
const visibleCubeBadges = sequenceShapes(buildVisibleCubeBadges(BLOCK, blockLayout), { syncWord: 'see' });
const openedBlock = block.stack.map((shape): Shape =>
  shape.id === 'cube-0-0-0' ? { ...shape, x: -85, y: 0, syncWord: 'hides' } : { ...shape, x: shape.x + 40 },
);
const wrongCount = stackHorizontally([
  [buildPill({ id: 'wrong-count', text: '7 cubes?', tone: 'red', fontSize: 24 })],
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 7 })],
]);
const towerSum = [2, 2, 2, 2].map(markBlue).join(' + ');

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Never count only what you see. This block shows just 7 cubes.',
      shapes: stackVertically([[...block.stack, ...visibleCubeBadges], wrongCount]),
    },
    {
      text: `But ${markPink('one more')} hides in the back corner, at the bottom.`,
      shapes: appendNote(openedBlock, { text: '1 hidden cube', tone: 'pink', syncWord: 'hides' }),
    },
    {
      text: `Add the towers instead. ${towerSum} = ${markGreen(8)}.`,
      shapes: appendEquation([...block.stack, ...sequenceShapes(block.badges)], {
        expression: towerSum,
        result: 8,
      }),
    },
  ],
};

const boxCubes = listCubes(LOOKOUT, 'yellow');

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Remember: write the height on each tower, then add.',
      shapes: [...towers.stack, ...sequenceShapes(towers.badges, { syncWord: 'write' })],
    },
    {
      text: 'To fill a box, count the gaps in each layer.',
      frames: [buildGlassBox(boxCubes, 200), buildLayers(boxCubes)],
      shapes: buildLayers(listFilledCubes(LOOKOUT, 2), [3, 6, 8]),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(countStackCubes, { backCode: 4, dropCode: 0b000_011 }),
  buildExample(fillTheBox, { backCode: 17, dropCode: 0b100_110 }),
  buildExample(squaresFromMap, { heightCode: 0o030_305_063, sideIndex: 0 }),
  recap,
  ending,
];
