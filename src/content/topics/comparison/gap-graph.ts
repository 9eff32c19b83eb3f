import { buildBracket } from '../../../diagrams/bracket';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildOutline } from '../../../diagrams/marks';
import { buildPictureGraph, listRowIcons } from '../../../diagrams/picture-graph';
import { getItem } from '../../../domain/lists';
import { createPolyline, type Shape, type SpriteName } from '../../../scene';
import type { Amount } from './gap-bars';

const PAIRED_ROW_PITCH = 56;
const LINK_MARGIN = 18;

interface GraphProps {
  amounts: readonly Amount[];
  icon: SpriteName;
  columnCount: number;
  rowPitch?: number;
}

export function buildAmountGraph({ amounts, ...props }: GraphProps): Shape[] {
  const rows = amounts.map(({ name, value, tone }) => ({
    heading: buildCharacterHead({ id: name, name, size: 40 }),
    iconCount: value,
    tone,
  }));
  return buildPictureGraph({ ...props, rows });
}

/** Two rows, the longer first, with their icons linked in pairs. With gapLabel, the unpaired icons are marked. */
export function buildPairedGraph(props: GraphProps, gapLabel?: string | number): Shape[] {
  const graph = buildAmountGraph({ ...props, rowPitch: PAIRED_ROW_PITCH });
  const icons = listRowIcons(graph, getItem(props.amounts, 0).name);
  const pairCount = getItem(props.amounts, 1).value;
  const links = icons.slice(0, pairCount).map(({ x }, index) => {
    const points = [LINK_MARGIN, PAIRED_ROW_PITCH - LINK_MARGIN].map((y) => ({ x, y }));
    return createPolyline({
      id: `link-${index}`,
      points,
      strokeWidth: 2.5,
      entrance: 'draw',
      sequenceIndex: index,
    });
  });
  if (gapLabel === undefined) return [...graph, ...links];
  const outline = buildOutline({
    id: 'gap-outline',
    around: icons.slice(pairCount),
    tone: 'orange',
    padding: 1,
  });
  const bracket = buildBracket({
    id: 'gap-bracket',
    around: [outline],
    side: 'above',
    label: gapLabel,
    tone: 'orange',
    offset: 4,
  });
  return [...graph, ...links, outline, ...bracket];
}
