import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildCounterArray } from '../../../diagrams/counter-array';
import { appendEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { arrangeRow } from '../../../diagrams/token-row';
import { markBlue, markGreen, markPink, sequenceShapes, type Shape, type Tone } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

function buildPears(id: string, pearCount: number, tone: Tone): Shape {
  return buildCounterArray({ id, rowCount: 1, columnCount: pearCount, pitch: 46, tone, sprite: 'pear' });
}

const request = [
  buildCharacter({ id: 'Rabbit', name: 'Rabbit', x: -124, y: -38, size: 56 }),
  buildPill({ id: 'request', text: '3 times as many!', y: -80, fontSize: 20 }),
  buildCharacter({ id: 'Monkey', name: 'Monkey', x: 124, y: -38, size: 56 }),
];
const pearGroups = sequenceShapes(
  arrangeRow(range(3).map((index) => buildPears(`pears-${index}`, 2, 'blue'))),
);
const firstPears = buildPears('pears-0', 2, 'blue');
const verdict = { id: 'verdict', x: 100, y: 58 };
const tripledPears = [
  ...appendEquation([...request, ...pearGroups], { expression: '3 × 2', result: 6 }),
  buildVerdict({ ...verdict, isCorrect: true, syncWord: 6 }),
];

export const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Here are ${markBlue(2)} pears. Rabbit wants 3 times as many.`,
      shapes: [...request, firstPears],
    },
    {
      text: `Monkey adds ${markPink(3)} pears. Oops! That is only 3 more.`,
      shapes: [
        ...appendNote([...request, ...arrangeRow([firstPears, buildPears('extra', 3, 'pink')])], {
          text: 'Only 3 more',
          tone: 'red',
          syncWord: 'Oops',
        }),
        buildVerdict({ ...verdict, isCorrect: false, syncWord: 'Oops' }),
      ],
    },
    { text: `3 times as many means 3 whole groups. 3 × 2 = ${markGreen(6)}.`, shapes: tripledPears },
  ],
};
