import { buildCard } from '../../../diagrams/card';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createCircle,
  createGroup,
  createLabel,
  getBounds,
  getShape,
  getWidth,
  scaleShapes,
  SCENE_WIDTH,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import type { Sign, Span } from './expression';

const CARD_SIZE = { height: 46, fontSize: 28 };
const SIGN_RADIUS = 15;
/** Centres a parenthesis, whose glyph descends below the digits, on the cards. */
const PARENTHESIS_RISE = 3;
const TOKEN_GAP = 3;
const HIGHLIGHT_PADDING = 4;
const SIGN_TONES: Record<Sign, Tone> = { '+': 'blue', '−': 'pink', '×': 'orange', '÷': 'purple' };

/** '?' is an empty slot. 'join' leaves no space for a sign, so that two digit cards form one number. */
export type Connector = Sign | '=' | '?' | 'join';

export interface SignRow {
  id?: string;
  numbers: readonly number[];
  signs: readonly Connector[];
  brackets?: Span;
  highlight?: Span;
  /** Keyed by index in numbers. */
  tones?: Readonly<Record<number, Tone>>;
}

export function buildSignDisc({ sign, ...props }: ShapeProps & { sign: Sign }): Shape {
  const children = [
    createCircle({ id: 'disc', radius: SIGN_RADIUS, fill: TONES[SIGN_TONES[sign]].main }),
    createLabel({ id: 'text', text: sign, y: -1.5, fontSize: 28, color: WHITE }),
  ];
  return createGroup({ ...props, children });
}

function buildConnector(rowId: string, index: number, connector?: Connector): Shape[] {
  if (connector === undefined || connector === 'join') return [];
  if (connector === '=') return [createLabel({ id: `${rowId}-equals`, text: '=', fontSize: 34 })];
  if (connector !== '?') return [buildSignDisc({ id: `${rowId}-sign-${index}`, sign: connector })];
  const style = { fill: WHITE, stroke: TONES.purple.main, strokeWidth: 2, isDashed: true };
  return [createCircle({ id: `${rowId}-slot-${index}`, radius: SIGN_RADIUS - 1, ...style })];
}

function buildParenthesis(rowId: string, text: '(' | ')'): Shape {
  const label = createLabel({ id: `${rowId}-bracket-${text}`, text, fontSize: 46, color: TONES.purple.main });
  return { ...label, origin: { ...label.origin, y: label.origin.y + PARENTHESIS_RISE } };
}

/** Number cards with signs between them, centred on (0, 0) and scaled down to fit the scene. */
export function buildSignRow({
  id = 'row',
  numbers,
  signs,
  brackets,
  highlight,
  tones = {},
}: SignRow): Shape[] {
  const tokens = numbers.flatMap((text, index) => [
    ...(index === brackets?.from ? [buildParenthesis(id, '(')] : []),
    buildCard({ id: `${id}-number-${index}`, text, tone: tones[index], ...CARD_SIZE }),
    ...(index === brackets?.to ? [buildParenthesis(id, ')')] : []),
    ...buildConnector(id, index, signs[index]),
  ]);
  const fullSizeRow = arrangeRow(tokens, TOKEN_GAP);
  const maxWidth = SCENE_WIDTH - 2 * HIGHLIGHT_PADDING;
  const row = scaleShapes(fullSizeRow, Math.min(1, maxWidth / getWidth(getBounds(fullSizeRow))));
  if (!highlight) return row;
  const around = [highlight.from, highlight.to].map((index) => getShape(row, `${id}-number-${index}`));
  return [buildHighlight({ id: `${id}-highlight`, around, padding: HIGHLIGHT_PADDING }), ...row];
}
