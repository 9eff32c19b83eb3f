import { range } from 'es-toolkit';

import { buildBadge } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { createPath, createSprite, getBounds, TONES, type Point, type Shape } from '../../../scene';
import { buildStringPieces, listArcPoints, type StringPoint } from './string-pieces';

const STRAND_PITCH = 27;
const TURN_RADIUS = STRAND_PITCH / 2;
const TOP_TURN_Y = -38;
const SHORT_TURN_Y = -30;
const LONG_TURN_Y = 32;
const LOOP_CORNER_Y = -52;
const SEPARATION = 15;

interface WindingStringProps {
  /** Even in a loop. */
  strandCount: number;
  /** Index of the lower turn that stays above the cut line. An index past the last turn selects none. */
  shortTurnIndex: number;
  isLoop: boolean;
}

interface WindingString {
  /** The uncut string, the cut line and the scissors. */
  shapes: Shape[];
  cutBadges: Shape[];
  separatedPieces: Shape[];
  pieceBadges: Shape[];
}

function listWindingPoints({ strandCount, shortTurnIndex }: WindingStringProps): StringPoint[] {
  return range(strandCount).flatMap((index) => {
    const x = getCenteredOffset(index, strandCount, STRAND_PITCH);
    const isDownward = index % 2 === 0;
    const isShort = Math.floor(index / 2) === shortTurnIndex;
    const top = { x, y: TOP_TURN_Y };
    const bottom = { x, y: isShort ? SHORT_TURN_Y : LONG_TURN_Y };
    const crossings = isShort ? [] : [{ x, y: 0, isCut: true }];
    const strand = isDownward ? [top, ...crossings, bottom] : [bottom, ...crossings, top];
    if (index === strandCount - 1) return strand;
    const turnCenter = { x: x + TURN_RADIUS, y: isDownward ? bottom.y : top.y };
    return [...strand, ...listArcPoints(turnCenter, TURN_RADIUS, -90, isDownward ? -270 : 90)];
  });
}

function listLoopPoints(halfWidth: number): Point[] {
  const cornerX = halfWidth - STRAND_PITCH;
  return [
    ...listArcPoints({ x: cornerX, y: LOOP_CORNER_Y }, STRAND_PITCH, 90, 0),
    ...listArcPoints({ x: -cornerX, y: LOOP_CORNER_Y }, STRAND_PITCH, 0, -90),
  ];
}

/** A string that winds up and down across a cut line on y = 0. */
export function buildWindingString(props: WindingStringProps): WindingString {
  const halfWidth = ((props.strandCount - 1) * STRAND_PITCH) / 2;
  const windingPoints = listWindingPoints(props);
  const loopPoints = props.isLoop ? listLoopPoints(halfWidth) : [];
  const pieces = buildStringPieces([...windingPoints, ...loopPoints], props.isLoop);
  const lineEndX = halfWidth + 12;
  const cutLine = createPath({
    id: 'cut-line',
    data: `M${-lineEndX} 0H${lineEndX}`,
    stroke: TONES.pink.main,
    strokeWidth: 2,
    isDashed: true,
  });
  const scissors = createSprite({
    id: 'scissors',
    name: 'scissors',
    size: 32,
    x: -halfWidth - 22,
    rotation: -90,
  });
  const separatedPieces = pieces.map((piece) => ({ ...piece, y: piece.y + Math.sign(piece.y) * SEPARATION }));
  const cutBadges = windingPoints
    .filter(({ isCut }) => isCut)
    .map(({ x }, index) => buildBadge({ id: `cut-${index}-badge`, text: index + 1, tone: 'pink', x }));
  const pieceBadges = separatedPieces.map((piece, index) => {
    const { top, bottom } = getBounds([piece]);
    const y = piece.y < 0 ? top : bottom;
    return buildBadge({ id: `${piece.id}-badge`, text: index + 1, tone: 'green', x: piece.x, y });
  });
  return { shapes: [...pieces, cutLine, scissors], cutBadges, separatedPieces, pieceBadges };
}
