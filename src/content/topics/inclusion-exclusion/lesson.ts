import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { buildVenn } from '../../../diagrams/venn';
import {
  applyMotion,
  createCircle,
  markBlue,
  markGreen,
  markOrange,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
  TONES,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { countInOneGroup } from './count-in-one-group';
import { buildBadges, buildHeads, buildRings, SKATERS, SKIERS, TITLES } from './lesson-rings';
import { ending, story } from './lesson-story';
import { overlapFromTotal } from './overlap-from-total';
import { overlapWithNeither } from './overlap-with-neither';

const apartRings = buildVenn({ titles: TITLES, isApart: true });
const skiers = buildHeads(SKIERS, 'apart');
const skaters = buildHeads(SKATERS, 'apart');
const highlights = [...skiers.slice(2), ...skaters.slice(0, 2)].map(({ id, x, y }) =>
  createCircle({ id: `halo-${id}`, x, y, radius: 24, fill: TONES.yellow.bright }),
);
const skierBadges = buildBadges(SKIERS, { tone: 'blue', firstNumber: 1, offsetX: -24 });
const skaterBadges = buildBadges(SKATERS, { tone: 'pink', firstNumber: 5, offsetX: 24 });
const catBadge = buildBadges(SKATERS.slice(-1), { tone: 'pink', firstNumber: 5, offsetX: 24 });
const groupSum = `${markBlue(4)} + ${markPink(3)}`;
const totalEquation = { expression: `${groupSum} − ${markOrange(2)}`, result: 5 };

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Put the ${markBlue(4)} friends who went skiing in a blue ring.`,
      shapes: [...apartRings, ...sequenceShapes(skiers, { syncWord: 4 })],
    },
    {
      text: `Put the ${markPink(3)} who went skating in a pink ring.`,
      shapes: [...apartRings, ...skiers, ...sequenceShapes(skaters, { syncWord: 3 })],
    },
    {
      text: 'Look! Pig and Frog are in both rings. They did both things.',
      shapes: [...apartRings, ...applyMotion(highlights, { syncWord: 'Pig' }), ...skiers, ...skaters],
    },
    {
      text: 'There is only one Pig and one Frog. So slide the rings together.',
      shapes: applyMotion(buildRings(), { syncWord: 'slide' }),
    },
    {
      text: 'The middle is inside the blue ring and inside the pink ring.',
      shapes: appendNote(buildRings(['both']), { text: '2 in both rings', tone: 'orange' }),
    },
  ],
};

const wrongSum = stackHorizontally([
  buildEquation({ id: 'wrong-sum', expression: groupSum, result: 7, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 7 })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Dog just added the two groups: ${groupSum} = 7.`,
      shapes: stackVertically([[...buildRings(), ...skierBadges, ...skaterBadges], wrongSum]),
    },
    {
      text: 'But Pig and Frog got two numbers each. Dog counted them two times!',
      shapes: appendNote([...buildRings(['both']), ...skierBadges, ...skaterBadges], {
        text: '2 counted two times',
        tone: 'orange',
        syncWord: 'Dog',
      }),
    },
    {
      text: `Take the extra count away: ${totalEquation.expression} = ${markGreen(5)} friends.`,
      shapes: appendEquation([...buildRings(['both']), ...skierBadges, ...catBadge], totalEquation),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'For two groups, draw two rings. Ask who is in both.',
      shapes: appendNote(
        [...apartRings, ...applyMotion(highlights, { syncWord: 'Ask' }), ...skiers, ...skaters],
        {
          text: 'Who is in both?',
          syncWord: 'Ask',
        },
      ),
    },
    {
      text: 'Adding the groups counts the middle two times. So take the middle away once.',
      shapes: appendNote(buildRings(['both']), {
        text: `${markBlue('blue')} + ${markPink('pink')} − ${markOrange('middle')}`,
        tone: 'grey',
        syncWord: 'So',
      }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(countInOneGroup, { firstOnlyCount: 4, bothCount: 2, secondOnlyCount: 3 }),
  buildExample(overlapFromTotal, { firstOnlyCount: 4, bothCount: 3, secondOnlyCount: 2 }),
  buildExample(overlapWithNeither, { firstOnlyCount: 5, bothCount: 4, secondOnlyCount: 3, neitherCount: 3 }),
  recap,
  ending,
];
