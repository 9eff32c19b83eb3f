import { appendNote } from '../../../diagrams/note';
import { createGroup, markBlue, markPink, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { gridRoutes } from './grid-routes';
import { buildJunctionMap } from './lesson-map';
import { ending, story } from './lesson-story';
import { quickestTrip } from './quickest-trip';
import { animateSled, buildMittenStep, buildSledTrack, buildTurnStep } from './sled-track';
import { listJunctions } from './street-grid';
import { buildCountedStreets } from './street-steps';
import { turnCount } from './turn-count';

const TRACK = [
  { x: -110, y: 55 },
  { x: -110, y: -55 },
  { x: 0, y: -55 },
  { x: 0, y: 55 },
  { x: 115, y: 55 },
];

const mittenStep = buildMittenStep();
const turnedMittens = mittenStep.shapes.map((shape): Shape =>
  shape.id === 'sled'
    ? { ...shape, rotation: 180, syncWord: 'down' }
    : { ...shape, x: -shape.x, y: -shape.y, arcHeight: -shape.x * 0.7, syncWord: 'down' },
);

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    mittenStep,
    { text: 'When Panda faces down the map, the mittens swap sides!', shapes: turnedMittens },
    {
      text: 'So go one corner at a time. Stop, and look.',
      frames: [buildSledTrack(TRACK, 0)],
      shapes: buildTurnStep(TRACK, 1).shapes,
    },
    {
      text: `Write down what you know there: ${markPink('R')} for right, or ${markBlue('L')} for left.`,
      ...animateSled(TRACK, 1, 4),
    },
  ],
};

const junctionMap = createGroup({
  id: 'junction-map',
  children: buildJunctionMap('junction'),
  entrance: 'fade',
});

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Bear saw the pie on his own right. But Panda was facing the other way!',
      shapes: appendNote([junctionMap], { text: 'Whose right?', tone: 'red', syncWord: 'But' }),
    },
    {
      text: `Turn the map to face the way Panda goes. The pie is on Panda’s ${markBlue('left')}!`,
      shapes: appendNote([{ ...junctionMap, rotation: 180 }], {
        text: 'Panda’s left',
        tone: 'blue',
        syncWord: 'pie',
      }),
    },
  ],
};

const recapJunctions = listJunctions({ rowCount: 2, columnCount: 2 });

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'For left and right, face the way the walker faces.',
      frames: [buildSledTrack(TRACK, 2)],
      shapes: appendNote(buildSledTrack(TRACK, 3), { text: 'Face the same way' }),
    },
    {
      text: 'Go one corner at a time, and write down what you know there.',
      shapes: appendNote(buildCountedStreets(recapJunctions, 0, recapJunctions.length), {
        text: 'One corner at a time',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(turnCount, { outboundLaneCode: 8, returnLaneCode: 76, isClockwise: 1, countsRightTurns: 1 }),
  buildExample(quickestTrip, { road01: 2, road12: 3, road23: 4, road34: 2, road02: 7, road13: 6, road24: 4 }),
  buildExample(gridRoutes, { rowCount: 2, columnCount: 3, topNotchWidth: 0, bottomNotchWidth: 0 }),
  recap,
  ending,
];
