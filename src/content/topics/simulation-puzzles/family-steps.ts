import { appendNote } from '../../../diagrams/note';
import { markTone, type Shape, type Step } from '../../../scene';
import { formatCount } from '../../text';
import {
  buildChildren,
  buildFamilyPanels,
  buildSiblingBadges,
  buildSpeakerHighlight,
  SIBLING_GROUPS,
  type SiblingClue,
} from './mouse-family';

export function formatSiblings({ subject, statedCount }: SiblingClue): string {
  const { relation, tone } = SIBLING_GROUPS[subject];
  return markTone(tone, formatCount(statedCount, relation));
}

/** Draws the children that a clue is about, and counts them. otherRow holds the shapes of the other gender. */
export function buildClueSteps(
  clue: SiblingClue,
  otherRow: readonly Shape[],
): { drawStep: Step; countStep: Step } {
  const { speaker, subject, statedCount, actualCount } = clue;
  const { relation, tone } = SIBLING_GROUPS[subject];
  const family = [
    ...buildFamilyPanels(),
    buildSpeakerHighlight(clue),
    ...otherRow,
    ...buildChildren(subject, actualCount),
  ];
  const reason =
    speaker === subject
      ? `That leaves out the ${speaker} who is talking!`
      : `All the ${speaker}s share the same ${relation}s.`;
  return {
    drawStep: {
      text: `This ${speaker} has ${formatSiblings(clue)}.`,
      shapes: [...family, ...buildSiblingBadges(clue, statedCount)],
    },
    countStep: {
      text: `${reason} So there are ${markTone(tone, actualCount)} ${subject}s.`,
      shapes: appendNote([...family, ...buildSiblingBadges(clue, actualCount)], {
        text: `${actualCount} ${subject}s`,
        tone,
        syncWord: 'So',
      }),
    },
  };
}

export function buildCountedRow(clue: SiblingClue): Shape[] {
  return [...buildChildren(clue.subject, clue.actualCount), ...buildSiblingBadges(clue, clue.actualCount)];
}
