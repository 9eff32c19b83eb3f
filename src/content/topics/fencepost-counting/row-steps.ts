import { appendEquation } from '../../../diagrams/equation';
import { buildBadge } from '../../../diagrams/marks';
import { buildGapLabels, type PostRow } from '../../../diagrams/post-row';
import { getItem } from '../../../domain/lists';
import { markOrange, markPink, markPurple, sequenceShapes, type Shape, type Step } from '../../../scene';

export function formatSpacing(spacing: number): string {
  return markPurple(`${spacing} m`);
}

export function formatLength(length: number): string {
  return markOrange(`${length} m`);
}

/** Marks the first post, which no gap is paired with. */
export function buildExtraBadge(row: PostRow): Shape {
  const { x, y } = getItem(row.postBadges, 0);
  return buildBadge({ id: 'extra-badge', text: '+1', x, y });
}

/** Shows the first gap and asks for the gap count. `background` is drawn behind the row. */
export function buildFirstGapStep(row: PostRow, spacing: number, background: Shape[]): Step {
  const length = row.gaps.length * spacing;
  const firstLabel = getItem(buildGapLabels(row, formatSpacing(spacing)), 0);
  return {
    text: `Count the gaps first. How many gaps of ${formatSpacing(spacing)} fit into ${formatLength(length)}?`,
    shapes: [...background, ...sequenceShapes(row.gaps), getItem(row.gapBadges, 0), firstLabel],
  };
}

/** Divides the length into numbered gaps. `background` is drawn behind the row. */
export function buildGapCountStep(row: PostRow, spacing: number, background: Shape[]): Step {
  const gapCount = row.gaps.length;
  const expression = `${markOrange(gapCount * spacing)} ÷ ${markPurple(spacing)}`;
  const gapLayers = [row.gaps, row.gapBadges, buildGapLabels(row, formatSpacing(spacing))];
  const shapes = [...background, ...gapLayers.flatMap((layer) => sequenceShapes(layer))];
  return {
    text: `Count the gaps first. There are ${expression} = ${markPink(gapCount)} gaps.`,
    shapes: appendEquation(shapes, { id: 'gap-count', expression, result: gapCount, tone: 'pink' }),
  };
}

/** Moves each gap's number onto the tree that ends the gap. */
export function buildPairingStep(row: PostRow): Step {
  const plantedRow = [...row.gaps, ...sequenceShapes(row.posts.slice(1), { entrance: 'grow-up' })];
  return {
    text: 'Plant one tree at the end of each gap.',
    frames: [[...plantedRow, ...row.gapBadges]],
    shapes: [...plantedRow, ...sequenceShapes(row.pairedBadges)],
  };
}
