import { buildCutBar, listCuttingFrames } from '../../../diagrams/cut-bar';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markBlue, markGreen, markPink, sequenceShapes } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildChimeRow } from './chime-row';
import { chimingTime } from './chiming-time';
import {
  animateClimb,
  appendSideNotes,
  buildClimb,
  buildSolutionFloorLine,
  type Climb,
  type SideNote,
} from './climb';
import { ending, story } from './lesson-story';
import { sawingTime } from './sawing-time';
import { stepsBetweenFloors } from './steps-between-floors';

const wholeLog = buildCutBar({ material: 'log', pieceCount: 4, cutCount: 0 });
const log = buildCutBar({ material: 'log', pieceCount: 4 });
const sawingFrames = listCuttingFrames({ material: 'log', pieceCount: 4 });
const cutLog = [...log.pieces, ...log.cutMarks, ...log.cutBadges];
const logSummary = appendNote([...cutLog, ...sequenceShapes(log.pieceBadges)], {
  text: `${markBlue('4 pieces')}, ${markPink('3 cuts')}`,
});

const chimes = buildChimeRow(4);
const chimeSummary = appendNote(
  [
    ...sequenceShapes(chimes.gaps, { entrance: 'grow-right' }),
    ...chimes.posts,
    ...chimes.postBadges,
    ...sequenceShapes(chimes.gapBadges),
  ],
  { text: `${markBlue('4 chimes')}, ${markPink('3 gaps')}` },
);

const climb: Climb = {
  floorLine: buildSolutionFloorLine(4, { stepsPerFlight: 10 }),
  name: 'Panda',
  startFloor: 1,
};
const floorNote: SideNote = { text: '4 floors', tone: 'blue' };
const flightNote: SideNote = { text: '3 flights', tone: 'pink' };
const fullClimb = animateClimb(climb, {
  fromFloor: 1,
  toFloor: 4,
  notes: [floorNote],
  finalNote: flightNote,
});

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `A log can show us. Let us saw it into ${markBlue(4)} pieces.`,
      shapes: [
        ...getItem(sawingFrames, 0),
        ...sequenceShapes(wholeLog.cutMarks.slice(1), { syncWord: 'saw' }),
        ...sequenceShapes(wholeLog.pieceBadges, { syncWord: 'saw' }),
      ],
    },
    { text: 'One cut, two cuts, three cuts. We are done already!', frames: sawingFrames, shapes: cutLog },
    { text: 'Cuts go between the pieces. So there is one cut fewer than pieces.', shapes: logSummary },
    {
      text: `Now the town bell chimes ${markBlue(4)} times. Ding, ding, ding, ding!`,
      frames: [chimes.posts],
      shapes: [
        ...sequenceShapes(chimes.posts, { emphasis: 'shake', syncWord: 'Ding' }),
        ...sequenceShapes(chimes.postBadges, { syncWord: 'Ding' }),
      ],
    },
    { text: `The time passes between the chimes. There are only ${markPink(3)} gaps.`, shapes: chimeSummary },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'The stairs between one floor and the next are called a flight.',
      shapes: appendSideNotes(
        [climb.floorLine.building, ...sequenceShapes(climb.floorLine.flights, { entrance: 'draw' })],
        [floorNote],
      ),
    },
    {
      text: `Panda thought that floor ${markBlue(2)} was halfway. But he had climbed only one flight!`,
      ...animateClimb(climb, {
        fromFloor: 1,
        toFloor: 2,
        notes: [floorNote],
        finalNote: { text: 'Halfway? No!', tone: 'red' },
      }),
    },
    {
      text: `Two more flights lead to floor ${markBlue(4)}. That makes ${markPink(3)} flights.`,
      ...animateClimb(climb, { fromFloor: 3, toFloor: 4, notes: [floorNote], finalNote: flightNote }),
    },
    {
      text: `Each flight has 10 steps. So he needs ${markPink(3)} × 10 = ${markGreen(30)} steps.`,
      shapes: appendSideNotes(buildClimb(climb, 4), [
        floorNote,
        flightNote,
        { text: `${markPink(3)} × 10 = 30`, tone: 'green' },
      ]),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Look at what is in between. For sawing time, count the cuts, not the pieces.',
      frames: sawingFrames,
      shapes: logSummary,
    },
    { text: 'For a bell, count the gaps, not the chimes.', shapes: chimeSummary },
    { text: 'And for stairs, count the flights, not the floors.', ...fullClimb },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(sawingTime, { pieceCount: 5, minutesPerCut: 2 }),
  buildExample(stepsBetweenFloors, { startFloor: 2, endFloor: 6, stepsPerFlight: 5 }),
  buildExample(chimingTime, { knownChimeCount: 3, chimeCount: 6, secondsPerGap: 4 }),
  recap,
  ending,
];
