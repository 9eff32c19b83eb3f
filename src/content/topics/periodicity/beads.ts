import { BEAD_SIZE, buildNecklace, repeatBeads } from '../../../diagrams/bead-string';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { getCyclicItem, getItem, getPermutation } from '../../../domain/lists';
import type { Choice, Picture } from '../../../domain/template';
import { DIMMED_OPACITY, type Shape, type Tone } from '../../../scene';

export interface Bead {
  label: string;
  name: FigureName;
  tone: Tone;
}

/** Beads differ in outline as well as in colour. */
export const RED_HEART: Bead = { label: 'red heart', name: 'heart', tone: 'red' };
const OTHER_BEADS: Bead[] = [
  { label: 'blue circle', name: 'circle', tone: 'blue' },
  { label: 'yellow star', name: 'star', tone: 'yellow' },
  { label: 'green square', name: 'square', tone: 'green' },
];
const BEADS = [RED_HEART, ...OTHER_BEADS];
export const BEAD_LABELS = BEADS.map(({ label }) => label);
export const BEAD_ORDER_RANGE = { min: 0, max: 23 };

const MIN_VISIBLE_COUNT = 9;

/** Each entry of `pattern` is an index into the permutation of BEADS that orderIndex selects. */
export function createBlock(pattern: readonly number[], orderIndex: number): Bead[] {
  const beads = getPermutation(BEADS, orderIndex);
  return pattern.map((index) => getItem(beads, index));
}

/** As createBlock, but index 0 is always the heart. orderIndex is in [0, 5]. */
export function createHeartBlock(pattern: readonly number[], orderIndex: number): Bead[] {
  const beads = [RED_HEART, ...getPermutation(OTHER_BEADS, orderIndex)];
  return pattern.map((index) => getItem(beads, index));
}

export function buildBead(bead: Bead): Shape {
  return buildFigure({ id: bead.name, size: BEAD_SIZE, ...bead });
}

/** The shapes of a block, with every bead other than a heart dimmed. */
export function highlightHearts(block: readonly Bead[]): Shape[] {
  return block.map((bead) => ({ ...buildBead(bead), opacity: bead === RED_HEART ? 1 : DIMMED_OPACITY }));
}

export function buildBeadChoices(): Choice[] {
  return BEADS.map((bead) => ({
    id: bead.name,
    label: bead.label,
    shapes: [buildFigure({ id: bead.name, size: 48, ...bead })],
  }));
}

/** More than two blocks, so that the repetition is certain. */
export function listVisibleBeads(block: readonly Shape[]): Shape[] {
  return repeatBeads(block, Math.max(MIN_VISIBLE_COUNT, 2 * block.length + 1));
}

export function buildNecklaceScene(beads: readonly Shape[], name: CharacterName, prompt: string): Shape[] {
  const character = buildCharacter({ id: name, name, size: 46, x: -26, y: 10 });
  return [character, buildPill({ id: 'prompt', text: prompt, x: 68, y: -32 }), ...buildNecklace(beads)];
}

export function buildNecklacePicture(block: readonly Bead[], name: CharacterName, prompt: string): Picture {
  const beads = listVisibleBeads(block.map(buildBead));
  const labels = beads.map((_, index) => getCyclicItem(block, index).label);
  return {
    shapes: buildNecklaceScene(beads, name, prompt),
    description: `The first beads: ${labels.join(', ')}.`,
  };
}
