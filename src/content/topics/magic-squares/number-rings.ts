import { buildCard } from '../../../diagrams/card';
import { buildGraphNode, type GraphNode } from '../../../diagrams/graph';
import { buildVenn, type VennRegion } from '../../../diagrams/venn';
import type { Shape } from '../../../scene';

const SHARED_CARD_SIZE = { width: 52, height: 62, fontSize: 26 };

/** first and second are only in the blue ring. third and target are only in the pink ring. */
export type Rings = Record<'first' | 'second' | 'third' | 'target' | 'blueTotal' | 'pinkTotal', number>;

export interface RingsState {
  highlightedRegions?: VennRegion[];
  /** Joins the two shared blanks under one card with this text. */
  sharedText?: string | number;
  isSolved?: boolean;
}

export function buildRings(
  rings: Rings,
  { highlightedRegions, sharedText, isSolved = false }: RingsState = {},
): Shape[] {
  const isJoined = sharedText !== undefined;
  const blankY = isJoined ? 8 : 23;
  const targetText = isSolved ? rings.target : '?';
  const nodes: GraphNode[] = [
    { id: 'first', text: rings.first, tone: 'blue', x: -116, y: -12 },
    { id: 'second', text: rings.second, tone: 'blue', x: -76, y: 24 },
    { id: 'upper-blank', tone: 'orange', isSlot: true, x: 0, y: -blankY },
    { id: 'lower-blank', tone: 'orange', isSlot: true, x: 0, y: blankY },
    { id: 'third', text: rings.third, tone: 'pink', x: 76, y: 24 },
    { id: 'target', text: targetText, tone: 'green', isSlot: !isSolved, x: 116, y: -12, syncWord: '=' },
  ];
  const titles = { first: `Total ${rings.blueTotal}`, second: `Total ${rings.pinkTotal}` };
  const shapes = [...buildVenn({ titles, highlightedRegions }), ...nodes.map(buildGraphNode)];
  if (!isJoined) return shapes;
  const motion = { syncWord: '=', sequenceIndex: 2 };
  return [
    ...shapes,
    buildCard({ id: 'shared', text: sharedText, tone: 'orange', ...SHARED_CARD_SIZE, ...motion }),
  ];
}
