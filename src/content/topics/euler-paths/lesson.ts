import { appendNote } from '../../../diagrams/note';
import { animateRouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import { createPolyline, markPink, TONES } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { fewestStrokes } from './fewest-strokes';
import {
  buildDegreeBadges,
  buildDots,
  buildGraphFigure,
  buildRaisedPen,
  createPenTrace,
} from './graph-picture';
import { buildCountedFigure, buildPairedFigure, buildRingedFigure, PAIRING_TEXT } from './graph-steps';
import { bowTie, ceiling, envelope, house, incompleteTrail, roofVertex } from './lesson-graphs';
import { ending, story } from './lesson-story';
import { oddPointCount } from './odd-point-count';
import { oneStrokePicture } from './one-stroke-picture';

const oddVertex = getItem(ceiling, 0);
const roofTrace = {
  ...createPenTrace(house, [...buildDots(ceiling), ...buildDegreeBadges([roofVertex])]),
  id: 'roof',
  points: [oddVertex, roofVertex, getItem(ceiling, 1)],
};

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: PAIRING_TEXT, ...animateRouteTrace(roofTrace) },
    {
      text: `Here ${markPink(3)} lines meet, so one is left over. This is an ${markPink('odd')} dot.`,
      shapes: buildPairedFigure(house, oddVertex, [oddVertex]),
    },
    {
      text: 'To use that last line, the pencil must start or end there.',
      shapes: appendNote([...buildPairedFigure(house, oddVertex, [oddVertex]), buildRaisedPen(oddVertex)], {
        text: 'Odd dot: start or end',
        tone: 'pink',
        syncWord: 'start',
      }),
    },
    {
      text: 'If every dot is even, nothing is left over. The pencil ends where it began.',
      ...animateRouteTrace(createPenTrace(bowTie)),
    },
  ],
};

const failedStroke = createPolyline({
  id: 'failed-stroke',
  points: incompleteTrail,
  stroke: TONES.red.bright,
  strokeWidth: 7,
  entrance: 'draw',
  syncWord: 'started',
});

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Cat started at an even dot. But the pencil cannot end at both odd dots!',
      shapes: appendNote(
        [
          buildGraphFigure(house, { isDimmed: true }),
          failedStroke,
          ...buildDegreeBadges(house.vertices),
          buildRaisedPen(roofVertex),
        ],
        { text: 'Stuck!', tone: 'red', syncWord: 'But' },
      ),
    },
    {
      text: 'With two odd dots, always start at one of them.',
      shapes: appendNote(
        [...buildRingedFigure(house), { ...buildRaisedPen(oddVertex), arcHeight: 24, syncWord: 'start' }],
        { text: 'Start at an odd dot', tone: 'green', syncWord: 'start' },
      ),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Count the lines at every dot. With no odd dots, start anywhere.',
      shapes: appendNote(buildCountedFigure(bowTie), { text: '0 odd dots: one stroke', syncWord: 'With' }),
    },
    {
      text: 'With two, start at an odd dot.',
      shapes: appendNote([...buildRingedFigure(house), buildRaisedPen(oddVertex)], {
        text: '2 odd dots: one stroke',
      }),
    },
    {
      text: 'With more, you must lift the pencil.',
      shapes: appendNote(buildRingedFigure(envelope), { text: 'More: lift the pencil', tone: 'pink' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(oddPointCount, { pictureSeed: 1 }),
  buildExample(oneStrokePicture, { pictureSeed: 2 }),
  buildExample(fewestStrokes, { pictureSeed: 7 }),
  recap,
  ending,
];
