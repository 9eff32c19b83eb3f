import {
  buildMatchstick,
  buildMatchstickGaps,
  buildMatchstickGroup,
  type Matchstick,
} from '../../../diagrams/matchstick';
import { subtractSticks } from '../../../diagrams/matchstick-figure';
import { layOutMatchstickText } from '../../../diagrams/matchstick-text';
import { getItem } from '../../../domain/lists';
import { getBounds, type Shape } from '../../../scene';
import type { TextChange } from './glyph-changes';

interface ChangeAnimation {
  frames: Shape[][];
  shapes: Shape[];
  /** Marks the position that the stick left. `shapes` excludes it. */
  gaps: Shape[];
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

/** endText with its new sticks in green, and pink dots for each stick of startText that it lacks. */
export function buildDifference(change: TextChange, length: number): Shape[] {
  const { kept, added, removed } = splitSticks(change, length);
  const id = change.endText;
  const shapes = [buildMatchstickGroup({ id: `${id}-kept`, sticks: kept })];
  if (removed.length > 0) {
    shapes.unshift(buildMatchstickGaps({ id: `${id}-removed`, sticks: removed, sequenceIndex: 4 }));
  }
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

/** Plays a change of one stick. A stick that is only added or only removed rests to the right of the text. */
export function animateChange(change: TextChange, length: number): ChangeAnimation {
  const { kept, added, removed } = splitSticks(change, length);
  const remainingSticks = buildMatchstickGroup({ id: 'start', sticks: kept });
  const id = `moved-${change.startText}`;
  const tone = added.length > 0 ? 'green' : 'pink';
  const sparePose = { x: getBounds([remainingSticks]).right + length, y: 0, rotation: 20 };
  const spareStick = { ...getItem([...added, ...removed], 0), ...sparePose };
  const before = buildMatchstick({ ...(removed[0] ?? spareStick), id, tone, entrance: 'fade' });
  const after = buildMatchstick({ ...(added[0] ?? spareStick), id, tone, arcHeight: length });
  const lifted = { ...before, y: before.y - 8, rotation: before.rotation + 20, scaleX: 1.2, scaleY: 1.2 };
  const gaps = removed.map((stick) => buildMatchstickGaps({ id: `${id}-gap`, sticks: [stick] }));
  return {
    frames: [
      [remainingSticks, before],
      [...gaps, remainingSticks, lifted],
    ],
    shapes: [remainingSticks, after],
    gaps,
  };
}
