import { buildCardRow, buildJumps } from '../../../diagrams/jump-row';
import { buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import {
  createGroup,
  markGreen,
  markPink,
  markPurple,
  sequenceShapes,
  stackVertically,
  type Shape,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildChain, type Chain } from './chain';
import { buildEndScene, buildStartScene, buildUndoStep } from './chain-steps';
import { doublingPond } from './doubling-pond';
import { halfAndMore } from './half-and-more';
import { buildDressing, buildDressingOrder, buildUndressingOrder } from './lesson-boots';
import { story, storyEnding } from './lesson-story';
import { undoGainsAndLosses } from './undo-gains-and-losses';

const chain: Chain = {
  start: 5,
  operations: [
    { operator: '×', operand: 2 },
    { operator: '−', operand: 4 },
  ],
  sprite: 'chestnut',
};

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `Draw the story with arrows. We know the end: ${markPurple(6)} nuts.`,
      shapes: buildEndScene(chain),
    },
    {
      ...buildUndoStep(chain, 1),
      text: `Owl came last, so undo that first. Put ${markPink(4)} back to make 10.`,
    },
    { ...buildUndoStep(chain, 2), text: `Now undo the doubling. Keep just ${markPink('half')}.` },
    { text: `So Mouse picked ${markGreen(5)} nuts!`, shapes: buildStartScene(chain) },
  ],
};

function buildForwardRow(values: number[], labels: string[], tone: 'blue' | 'pink'): Shape[] {
  const cards = sequenceShapes(buildCardRow(values.map((text) => ({ text }))));
  const jumps = labels.map((label, from) => ({
    from,
    to: from + 1,
    label,
    tone,
    side: 'above' as const,
    sequenceIndex: from,
  }));
  return [...cards, ...buildJumps(cards, jumps)];
}

const wrongUndo = createGroup({
  id: 'wrong-undo',
  children: buildForwardRow([6, 3, 7], ['÷ 2', '+ 4'], 'pink'),
});
const replay = [
  ...buildForwardRow([7, 14, 10], ['× 2', '− 4'], 'blue'),
  buildVerdict({ id: 'verdict', isCorrect: false, x: 112, y: -22, syncWord: 'not' }),
];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'What if we undo the doubling first? Then we get 7.',
      shapes: appendNote([wrongUndo], { text: 'Did Mouse pick 7?', tone: 'red', syncWord: 'get' }),
    },
    {
      text: 'But 7 nuts would end as 10, not 6. The order matters!',
      shapes: stackVertically([[wrongUndo], replay]),
    },
    {
      text: 'It is like getting dressed: first socks, then boots.',
      frames: [buildDressing(false)],
      shapes: [...buildDressing(true), ...buildDressingOrder()],
    },
    {
      text: 'To undo that, the boots must come off before the socks!',
      shapes: [...buildDressing(false), ...buildUndressingOrder()],
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Start at the end, and undo the last step first.',
      frames: [buildChain(chain, { undoneCount: 0 })],
      shapes: appendNote(buildChain(chain, { undoneCount: 1 }), {
        text: 'Last step first',
        syncWord: 'last',
      }),
    },
    {
      text: 'Undo each step with its opposite.',
      shapes: appendNote(buildChain(chain, { undoneCount: 2 }), { text: 'Do the opposite', tone: 'pink' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(undoGainsAndLosses, {
    start: 9,
    patternIndex: 0,
    firstOperand: 3,
    secondOperand: 6,
    thirdOperand: 2,
  }),
  buildExample(doublingPond, { fullDay: 10, halvingCount: 1 }),
  buildExample(halfAndMore, { firstExtra: 2, secondExtra: 1, end: 3 }),
  recap,
  storyEnding,
];
