import { animateDealing, buildDealing, type Dealing } from '../../../diagrams/counter-rings';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { getShape, markBlue, markGreen, markPink } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildBoats, type Crossing } from './boats';
import { buildFriends, buildRingCounts } from './dealing-pictures';
import { largestTotal } from './largest-total';
import { ending, story } from './lesson-story';
import { shareOrGroup } from './share-or-group';
import { unitRate } from './unit-rate';

const sharing: Dealing = {
  counterCount: 14,
  ringCount: 3,
  ringCapacity: 4,
  sprite: 'strawberry',
  order: 'share',
};
const grouping: Dealing = { ...sharing, ringCount: 4, ringCapacity: 3, order: 'group' };
const friends = buildFriends(sharing);
const fairShares = [...friends, ...buildDealing(sharing)];
const countedGroups = [...buildRingCounts(grouping, 1), ...buildDealing(grouping)];
const divisionNote = { text: `14 ÷ ${markBlue(3)} = ${markGreen(4)} with ${markPink('2 left over')}` };

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Fair shares are equal. Give one strawberry to each friend.',
      frames: [[...friends, ...buildDealing(sharing, 0)]],
      shapes: [...friends, ...buildDealing(sharing, 1)],
    },
    { text: 'Go round again, and again, and again.', ...animateDealing(sharing, friends, 2) },
    {
      text: `Stop! The last ${markPink(2)} are too few for ${markBlue(3)} friends. They are left over.`,
      shapes: appendNote(fairShares, { text: '2 left over', tone: 'pink', syncWord: 'They' }),
    },
    {
      text: `That is dividing! 14 ÷ ${markBlue(3)} = ${markGreen(4)}, with ${markPink(2)} left over.`,
      shapes: appendNote(fairShares, divisionNote),
    },
    {
      text: `Dividing makes groups too. This time, put ${markBlue(3)} on each plate.`,
      ...animateDealing(grouping, [], 0),
    },
    {
      text: `We fill ${markGreen(4)} plates. Again, ${markPink(2)} are left over.`,
      shapes: appendNote(countedGroups, divisionNote),
    },
  ],
};

const crossing: Crossing = { animalCount: 17, seatCount: 5 };
const fullBoats = buildBoats(crossing, 3);
const allBoats = buildBoats(crossing, 4);
const verdict = buildVerdict({
  id: 'verdict',
  isCorrect: false,
  x: 56,
  y: getShape(fullBoats, 'remainder').y,
});

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `Now 17 animals want a boat ride. Each boat has ${markBlue(5)} seats.`,
      shapes: buildBoats(crossing, 0),
    },
    {
      text: 'Lion fills 3 boats, and says that is enough.',
      shapes: appendNote(fullBoats, { text: '3 boats?', tone: 'orange', syncWord: 'says' }),
    },
    {
      text: `Wait for us! ${markPink(2)} animals are left behind.`,
      shapes: appendNote([...fullBoats, verdict], { text: 'Wait for us!', tone: 'pink' }),
    },
    {
      text: `They need a boat too, even if it is not full. That makes ${markGreen(4)} boats.`,
      shapes: appendNote(allBoats, { text: '4 boats', tone: 'green', syncWord: 'makes' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Remember: dividing makes equal groups.',
      frames: [buildDealing(grouping, 0)],
      shapes: appendNote(countedGroups, { text: 'Equal groups', tone: 'blue' }),
    },
    {
      text: 'The leftover is always too small to fill another group.',
      shapes: appendNote(countedGroups, { text: 'Too few for a group', tone: 'pink' }),
    },
    {
      text: 'And if anyone is left waiting, bring one more boat.',
      frames: [fullBoats],
      shapes: appendNote(allBoats, { text: 'One more boat', tone: 'green' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  buildExample(shareOrGroup, { plateCount: 4, plateSize: 5, isSharing: 1 }),
  buildExample(unitRate, { knownPieCount: 2, targetPieCount: 3, applesPerPie: 6 }),
  mistake,
  buildExample(largestTotal, { bagSize: 5, bagCount: 3 }),
  recap,
  ending,
];
