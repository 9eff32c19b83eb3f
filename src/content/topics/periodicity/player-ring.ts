import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { arrangeRing, buildGraphEdges } from '../../../diagrams/graph';
import { buildBadge } from '../../../diagrams/marks';
import { getCyclicItem } from '../../../domain/lists';
import { createLabel, type Shape, type Tone } from '../../../scene';

const RING_RADIUS = 60;
const HORIZONTAL_STRETCH = 1.35;
const HEAD_SIZE = 44;
const NAME_OFFSET = 25;
const BADGE_DISTANCE = 34;

/** Players in a clockwise ring. A badge with `count` sits inside the ring, by the player who says it. */
export function buildPlayerRing(
  names: readonly CharacterName[],
  count: number,
  tone: Tone = 'blue',
): Shape[] {
  const players = names.map((name) => ({ id: name, name, radius: HEAD_SIZE / 2 - 2 }));
  const nodes = arrangeRing(players, RING_RADIUS).map((node) => ({
    ...node,
    x: node.x * HORIZONTAL_STRETCH,
  }));
  const edges = names.map((from, index) => ({ from, to: getCyclicItem(names, index + 1), isDirected: true }));
  const labels = nodes.map(({ name, x, y }) => {
    const side = Math.round(x) < 0 ? -1 : 1;
    const position = { x: x + side * NAME_OFFSET, y: y * 1.15 };
    return createLabel({
      id: `${name}-label`,
      text: name,
      fontSize: 16,
      align: side < 0 ? 'right' : 'left',
      ...position,
    });
  });
  const speaker = getCyclicItem(nodes, count - 1);
  const badgeFraction = 1 - BADGE_DISTANCE / Math.hypot(speaker.x, speaker.y);
  return [
    ...buildGraphEdges(nodes, edges),
    ...nodes.map((node) => buildCharacterHead({ ...node, size: HEAD_SIZE })),
    ...labels,
    buildBadge({
      id: 'count',
      text: count,
      tone,
      x: speaker.x * badgeFraction,
      y: speaker.y * badgeFraction,
      scaleX: 1.25,
      scaleY: 1.25,
    }),
  ];
}
