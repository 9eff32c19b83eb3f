import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen, markRed, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildDrawScene, type Draw } from './bag-scene';
import { createBag, type BallGroup } from './balls';
import { buildCaseRows } from './case-rows';
import { everyColor } from './every-color';
import { story, storyEnding } from './lesson-story';
import { matchingPair } from './matching-pair';
import { oneOfAColor } from './one-of-a-color';

const draw: Draw = { picker: 'Monkey', bag: createBag([2, 3]), pickCount: 4 };
const allBlue: BallGroup = { color: 'blue', count: 3 };
const oneRed: BallGroup = { color: 'red', count: 1 };
const guaranteedScene = buildDrawScene(draw, [allBlue], [oneRed]);

function buildBluePicks(count: number): Shape[] {
  return buildDrawScene(draw, [{ color: 'blue', count }]);
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Pretend that Monkey has the worst luck in all of space.',
      shapes: appendNote(buildBluePicks(0), { text: 'The worst luck', syncWord: 'worst' }),
    },
    {
      text: `His first ball is ${markBlue('blue')}. Bad luck!`,
      shapes: appendNote(buildBluePicks(1), { text: 'Bad luck!', tone: 'blue', syncWord: 'Bad' }),
    },
    {
      text: `The next is ${markBlue('blue')}, and the next is ${markBlue('blue')} too!`,
      shapes: appendNote(buildBluePicks(3), { text: 'More bad luck!', tone: 'blue' }),
    },
    {
      text: `But now the bad luck has run out. The next ball must be ${markRed('red')}.`,
      shapes: appendNote(guaranteedScene, { text: 'It must be red!', tone: 'green', syncWord: 'must' }),
    },
    {
      text: `So ${markBlue(3)} + 1 = ${markGreen(4)} balls are always enough.`,
      shapes: appendEquation(guaranteedScene, { expression: `${markBlue(3)} + 1`, result: 4 }),
    },
  ],
};

const bestCaseRow = { heading: 'Take 1, with good luck', picks: [oneRed], reachesGoal: true };
const worstCaseRow = {
  heading: 'Take 1, with bad luck',
  picks: [{ ...allBlue, count: 1 }],
  reachesGoal: false,
};
const guaranteedRow = { heading: 'Take 4, with the worst luck', picks: [allBlue, oneRed], reachesGoal: true };

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Why not take just one ball? It might be red!',
      frames: [buildBluePicks(0)],
      shapes: appendNote(buildDrawScene(draw, [oneRed]), { text: 'Is 1 enough?', tone: 'red' }),
    },
    {
      text: 'But it might be blue. Then he is still stuck.',
      shapes: buildCaseRows([bestCaseRow, worstCaseRow]),
    },
    {
      text: 'Sure means it works every time, even with the worst luck.',
      shapes: buildCaseRows([bestCaseRow, worstCaseRow, guaranteedRow]),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'To be sure, first count all the unlucky picks.',
      frames: [buildBluePicks(0)],
      shapes: appendNote(buildBluePicks(3), { text: 'Worst luck first' }),
    },
    {
      text: 'When the bad luck runs out, take one more.',
      shapes: appendNote(guaranteedScene, { text: 'Then 1 more', tone: 'green', syncWord: 'take' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(oneOfAColor, { redCount: 4, blueCount: 2, yellowCount: 3, targetIndex: 2 }),
  buildExample(matchingPair, { colorCount: 3, countPattern: 23 }),
  buildExample(everyColor, { redCount: 3, blueCount: 5, yellowCount: 4 }),
  recap,
  storyEnding,
];
