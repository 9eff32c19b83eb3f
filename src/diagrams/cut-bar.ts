import { range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createGroup, createPath, createPolygon, createRect, createSprite, TONES, WHITE } from '../scene';
import type { Shape } from '../scene';
import { buildBadge } from './marks';
import { getSlotCenter } from './spacing';

const BAR_WIDTH = 240;
const MAX_CUT_GAP = 16;
const MAX_TOTAL_CUT_GAP = 72;
const TOOL_Y = -28;
const CUT_BADGE_Y = -40;
const PIECE_BADGE_Y = 38;

type Material = 'log' | 'rope';

interface CutBarProps {
  material: Material;
  pieceCount: number;
  /** Number of cuts made so far, from the left. Defaults to all of them. */
  cutCount?: number;
}

interface CutBar {
  pieces: Shape[];
  /** A dashed line at each position where a cut is or will be made. */
  cutMarks: Shape[];
  pieceBadges: Shape[];
  cutBadges: Shape[];
}

function buildPieceParts(material: Material, width: number): Shape[] {
  // The pieces overlap by 1 unit, so that an uncut bar shows no seams.
  const body = { id: 'body', width: width + 1 };
  if (material === 'rope') {
    const twistCount = Math.round(width / 10);
    const twists = range(twistCount).map(
      (index) => `M${getSlotCenter(index, twistCount, width).toFixed(1)} 0m-2 5l4 -10`,
    );
    return [
      createRect({ ...body, height: 14, fill: TONES.orange.bright }),
      createPath({ id: 'twists', data: twists.join(''), stroke: TONES.orange.main, strokeWidth: 1.5 }),
    ];
  }
  const grainLength = Math.round(width * 0.4);
  const grainData = `M${-grainLength} -9h${grainLength}M0 0h${grainLength}`;
  return [
    createRect({ ...body, height: 38, fill: '#C58B52' }),
    createRect({ ...body, id: 'shade', y: 14, height: 10, fill: '#A46D3A' }),
    createPath({ id: 'grain', data: grainData, stroke: '#8A5B2F', strokeWidth: 2 }),
  ];
}

function buildToolParts(material: Material): Shape[] {
  if (material === 'rope') return [createSprite({ id: 'scissors', name: 'scissors', size: 52, y: 10 })];
  const teeth = range(13).map((index) => ({ x: index % 2 === 0 ? -5 : -10, y: -16 + index * 6 }));
  const blade = [...teeth, { x: 4, y: 56 }, { x: 13, y: -16 }];
  return [
    createPolygon({
      id: 'blade',
      points: blade,
      fill: TONES.grey.bright,
      stroke: TONES.grey.main,
      strokeWidth: 1.5,
    }),
    createRect({ id: 'handle', x: 4, y: -26, width: 30, height: 26, radius: 8, fill: TONES.red.bright }),
    createRect({ id: 'handle-hole', x: 4, y: -28, width: 17, height: 8, radius: 4, fill: WHITE }),
  ];
}

/** A log or a straight rope on y = 0. Its equal pieces move apart at each cut that has been made. */
export function buildCutBar({ material, pieceCount, cutCount = pieceCount - 1 }: CutBarProps): CutBar {
  const pieceWidth = BAR_WIDTH / pieceCount;
  const cutGap = Math.min(MAX_CUT_GAP, MAX_TOTAL_CUT_GAP / (pieceCount - 1));
  const children = buildPieceParts(material, pieceWidth);

  function getPieceX(index: number): number {
    const separation = (Math.min(index, cutCount) - cutCount / 2) * cutGap;
    return (index + 0.5) * pieceWidth - BAR_WIDTH / 2 + separation;
  }

  const pieces = range(pieceCount).map((index) =>
    createGroup({ id: `piece-${index}`, x: getPieceX(index), children, entrance: 'fade' }),
  );
  const markStyle = { data: 'M0 -24V24', stroke: TONES.pink.main, strokeWidth: 2, isDashed: true };
  const cutMarks = range(pieceCount - 1).map((index) =>
    createPath({ id: `cut-${index}`, x: (getPieceX(index) + getPieceX(index + 1)) / 2, ...markStyle }),
  );
  return {
    pieces,
    cutMarks,
    pieceBadges: pieces.map(({ id, x }, index) =>
      buildBadge({ id: `${id}-badge`, text: index + 1, x, y: PIECE_BADGE_Y }),
    ),
    cutBadges: cutMarks.map(({ id, x }, index) =>
      buildBadge({ id: `${id}-badge`, text: index + 1, tone: 'pink', x, y: CUT_BADGE_Y }),
    ),
  };
}

/** The bar after cutCount cuts, with the saw or the scissors at the next cut. */
export function buildCuttingFrame({ material, pieceCount, cutCount }: Required<CutBarProps>): Shape[] {
  const { pieces, cutMarks, cutBadges } = buildCutBar({ material, pieceCount, cutCount });
  const position = { x: getItem(cutMarks, cutCount).x, y: TOOL_Y, origin: { x: 0, y: 0 } };
  const children = buildToolParts(material);
  const tool = createGroup({ id: 'tool', ...position, children, arcHeight: 30, entrance: 'drop' });
  return [...pieces, ...cutBadges.slice(0, cutCount), tool];
}

/** One frame per cut: the tool moves to that cut while the previous piece separates. */
export function listCuttingFrames(props: Omit<CutBarProps, 'cutCount'>): Shape[][] {
  return range(props.pieceCount - 1).map((cutCount) => buildCuttingFrame({ ...props, cutCount }));
}
