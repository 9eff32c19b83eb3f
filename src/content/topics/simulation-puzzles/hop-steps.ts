import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markGreen, markOrange, markPurple, type Shape, type Step } from '../../../scene';
import { playFrames } from '../../play-frames';
import { buildGap, listHopFrames, type HopTrack } from './hop-track';

/** A gap that shrinks by gainPerHop metres at each hop and is 0 after hopCount hops. */
interface ClosingGap {
  track: HopTrack;
  gap: number;
  gainPerHop: number;
  /** The sum or difference that equals gainPerHop. */
  gainExpression: string;
  /** The sentence that explains gainExpression while the first hop plays. */
  firstHopText: string;
  hopCount: number;
}

export function formatGap(gap: number): string {
  return markOrange(`${gap} m`);
}

function buildOpeningSteps({ gap, firstHopText }: ClosingGap, frames: readonly Shape[][]): Step[] {
  return [
    { text: `Watch the gap between them. It starts at ${formatGap(gap)}.`, shapes: getItem(frames, 0) },
    { text: firstHopText, shapes: getItem(frames, 1) },
  ];
}

export function buildGapHint(model: ClosingGap): Step[] {
  const frames = listHopFrames(model.track, 1);
  return [
    ...buildOpeningSteps(model, frames),
    {
      text: 'How many metres did the gap shrink? Every hop does the same.',
      shapes: appendNote(getItem(frames, 1), { text: 'Hop until the gap is 0', syncWord: 'Every' }),
    },
  ];
}

export function buildGapExplanation(model: ClosingGap): Step[] {
  const { track, gap, gainPerHop, gainExpression, hopCount } = model;
  const frames = listHopFrames(track, hopCount);
  const expression = `${markOrange(gap)} ÷ ${markPurple(gainPerHop)}`;
  return [
    ...buildOpeningSteps(model, frames),
    {
      text: `So each time they hop, the gap shrinks by ${gainExpression} = ${markPurple(`${gainPerHop} m`)}.`,
      shapes: appendEquation(getItem(frames, 1), {
        id: 'gain',
        expression: gainExpression,
        result: gainPerHop,
        tone: 'purple',
      }),
    },
    playFrames('Every hop does the same, until the gap is gone.', frames.slice(2)),
    {
      text: `That takes ${expression} = ${markGreen(hopCount)} hops.`,
      shapes: appendEquation([...buildGap(track, 0), ...getItem(frames, -1)], {
        expression,
        result: `${hopCount} hops`,
      }),
    },
  ];
}
