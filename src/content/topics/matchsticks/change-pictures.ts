import { attachVerdict } from '../../../diagrams/choice-review';
import { buildHighlight } from '../../../diagrams/marks';
import {
  buildMatchstick,
  buildMatchstickGaps,
  buildMatchstickGroup,
  type Matchstick,
} from '../../../diagrams/matchstick';
import { subtractSticks } from '../../../diagrams/matchstick-figure';
import { buildMatchstickText, layOutMatchstickText } from '../../../diagrams/matchstick-text';
import { getItem } from '../../../domain/lists';
import {
  createRect,
  dimShapes,
  getBounds,
  stackVertically,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import type { TextChange } from './glyph-changes';

const CARD_STYLE = {
  width: 146,
  height: 72,
  radius: 12,
  fill: WHITE,
  stroke: TONES.grey.bright,
  strokeWidth: 2,
};

interface Comparison {
  startText: string;
  optionTexts: readonly string[];
  /** Length of one stick. */
  length: number;
}

function splitSticks(
  { startText, endText }: TextChange,
  length: number,
): Record<'kept' | 'added' | 'removed', Matchstick[]> {
  const startSticks = layOutMatchstickText({ text: startText, length }).flat();
  const endSticks = layOutMatchstickText({ text: endText, length }).flat();
  const added = subtractSticks(endSticks, startSticks);
  return { kept: subtractSticks(endSticks, added), added, removed: subtractSticks(startSticks, endSticks) };
}

/** endText with its new sticks in green, and a pink line for each stick of startText that it lacks. */
function buildDifference(change: TextChange, length: number): Shape[] {
  const { kept, added, removed } = splitSticks(change, length);
  const id = change.endText;
  const shapes = [buildMatchstickGroup({ id: `${id}-kept`, sticks: kept })];
  if (removed.length > 0)
    shapes.push(buildMatchstickGaps({ id: `${id}-removed`, sticks: removed, sequenceIndex: 4 }));
  if (added.length > 0) {
    shapes.push(
      buildMatchstickGroup({
        id: `${id}-added`,
        sticks: added,
        tone: 'green',
        entrance: 'drop',
        sequenceIndex: 2,
      }),
    );
  }
  return shapes;
}

/** A hint step that compares one wrong option with startText. */
export function buildWrongOptionStep(change: TextChange, length: number): Step {
  const start = buildMatchstickText({ id: 'start', text: change.startText, length });
  const difference = buildDifference(change, length);
  const panel = buildHighlight({ id: 'option', around: [start, ...difference], tone: 'grey', padding: 7 });
  return {
    text: 'Compare each answer with the old sticks. What is new, and what is gone? This one does not work.',
    shapes: stackVertically([[start], attachVerdict([panel, ...difference], false)], 6),
  };
}

/** startText above a card for each option that shows its difference. rejectedTexts are crossed out. */
export function buildComparison(
  { startText, optionTexts, length }: Comparison,
  rejectedTexts: readonly string[] = [],
): Shape[] {
  const cards = optionTexts.flatMap((endText, index) => {
    const face = createRect({ id: `${endText}-card`, ...CARD_STYLE });
    const difference = buildDifference({ startText, endText }, length);
    const card = rejectedTexts.includes(endText)
      ? attachVerdict([...dimShapes([face]), ...difference], false, `${endText}-verdict`)
      : [face, ...difference];
    return translateShapes(card, { x: index % 2 === 0 ? -76 : 76, y: index < 2 ? 0 : 84 });
  });
  return [buildMatchstickText({ id: 'start', text: startText, length: 26, y: -80 }), ...cards];
}

/** Plays a change of one stick. A stick that is only added or only removed rests to the right of the text. */
export function animateChange(change: TextChange, length: number): { frames: Shape[][]; shapes: Shape[] } {
  const { kept, added, removed } = splitSticks(change, length);
  const keptSticks = buildMatchstickGroup({ id: 'start', sticks: kept });
  const id = `moved-${change.startText}`;
  const sparePose = { x: getBounds([keptSticks]).right + length, y: 0, rotation: 20 };
  const spareStick = { ...getItem([...added, ...removed], 0), ...sparePose };
  const before = buildMatchstick({ ...(removed[0] ?? spareStick), id, tone: 'green', entrance: 'fade' });
  const after = buildMatchstick({ ...(added[0] ?? spareStick), id, tone: 'green', arcHeight: length });
  const lifted = { ...before, y: before.y - 8, rotation: before.rotation + 20, scaleX: 1.2, scaleY: 1.2 };
  const gaps = removed.map((stick) => buildMatchstickGaps({ id: `${id}-gap`, sticks: [stick] }));
  return {
    frames: [
      [keptSticks, before],
      [keptSticks, ...gaps, lifted],
    ],
    shapes: [keptSticks, after],
  };
}
