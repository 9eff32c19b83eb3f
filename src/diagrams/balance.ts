import { sumBy } from 'es-toolkit';

import {
  createCircle,
  createGroup,
  createPath,
  createRect,
  getBounds,
  getHeight,
  getWidth,
  TONES,
  translateShapes,
} from '../scene';
import type { Shape } from '../scene';
import { arrangeRow } from './token-row';

const DEFAULT_WIDTH = 312;
const PAN_WIDTH_RATIO = 0.47;
const TILT_DEG = 9;
/** A narrow balance tilts further, so that the difference between its pans stays visible. */
const MIN_PAN_DROP = 8;
const ROW_PITCH_RATIO = 0.9;
const LIFT_HEIGHT = 78;
const LIFTED_OPACITY = 0.6;
const WOOD_COLOR = '#B9814A';

export type BalanceSide = 'left' | 'right';

export interface Balance {
  id?: string;
  /** Items are stacked in rows from the pan upwards. An item that keeps its id moves with its pan. */
  left: readonly Shape[];
  right: readonly Shape[];
  /** Items that are held in one faded row above a pan. */
  lifted?: Partial<Record<BalanceSide, readonly Shape[]>>;
  /** The balance is level without it. */
  heavierSide?: BalanceSide;
  width?: number;
}

/** Arranges items in a row whose base is on y = 0. */
function alignRow(items: readonly Shape[]): Shape[] {
  return arrangeRow(items, 0).map((item) => ({ ...item, y: -getBounds([item]).bottom }));
}

function stackItems(items: readonly Shape[], panWidth: number): Shape[] {
  if (items.length === 0) return [];
  const overflowIndex = items.findIndex(
    (_, index) =>
      index > 0 && sumBy(items.slice(0, index + 1), (item) => getWidth(getBounds([item]))) > panWidth,
  );
  const row = alignRow(overflowIndex < 0 ? items : items.slice(0, overflowIndex));
  const upperRows = stackItems(items.slice(row.length), panWidth);
  return [...row, ...translateShapes(upperRows, { y: -ROW_PITCH_RATIO * getHeight(getBounds(row)) })];
}

function buildPan(id: string, width: number, postHeight: number): Shape {
  const children = [
    createRect({
      id: 'post',
      y: postHeight / 2 + 1,
      width: 5,
      height: postHeight,
      radius: 2,
      fill: TONES.grey.main,
    }),
    createPath({
      id: 'dish',
      data: `M${-width / 2} 0h${width}q-3 8 -14 8h${28 - width}q-11 0 -14 -8Z`,
      fill: TONES.purple.bright,
      stroke: TONES.purple.main,
      strokeWidth: 1.5,
    }),
  ];
  return createGroup({ id, children, origin: { x: 0, y: 0 }, entrance: 'fade' });
}

/** A two-pan balance centred on x = 0. When it is level, its pans are on y = 0. */
export function buildBalance(balance: Balance): Shape[] {
  const { id = 'balance', lifted, heavierSide, width = DEFAULT_WIDTH } = balance;
  const panWidth = width * PAN_WIDTH_RATIO;
  const armLength = (width - panWidth) / 2;
  const pivotY = 12 + width / 26;
  const standHeight = 9 + width / 26;
  const tiltSign = heavierSide ? { left: -1, right: 1 }[heavierSide] : 0;
  const rightDrop = tiltSign * Math.max(MIN_PAN_DROP, armLength * Math.sin((TILT_DEG * Math.PI) / 180));
  const angleRad = Math.asin(rightDrop / armLength);

  function buildSide(side: BalanceSide, sign: number): Shape[] {
    const x = sign * armLength * Math.cos(angleRad);
    const loadedPan = [
      buildPan(`${id}-${side}-pan`, panWidth, pivotY),
      ...stackItems(balance[side], panWidth),
    ];
    const liftedRow = alignRow(lifted?.[side] ?? []).map((item) => ({ ...item, opacity: LIFTED_OPACITY }));
    return [
      ...translateShapes(loadedPan, { x, y: sign * rightDrop }),
      ...translateShapes(liftedRow, { x, y: sign * rightDrop - LIFT_HEIGHT }),
    ];
  }

  return [
    createPath({
      id: `${id}-stand`,
      data: `M0 ${pivotY}l${standHeight} ${standHeight}H${-standHeight}Z`,
      fill: TONES.purple.main,
      stroke: TONES.purple.main,
      entrance: 'fade',
    }),
    createRect({
      id: `${id}-beam`,
      y: pivotY,
      width: 2 * armLength + 8,
      height: 6,
      radius: 3,
      rotation: (angleRad * 180) / Math.PI,
      fill: WOOD_COLOR,
      entrance: 'fade',
    }),
    createCircle({ id: `${id}-pivot`, y: pivotY, radius: 4.5, fill: TONES.yellow.bright, entrance: 'fade' }),
    ...buildSide('left', -1),
    ...buildSide('right', 1),
  ];
}
