import { arrangeArray } from '../../../diagrams/token-row';
import { DIMMED_OPACITY, translateShapes, type Shape } from '../../../scene';
import type { Sign } from './expression';
import { buildSignDisc, buildSignRow, type SignRow } from './sign-row';

const TRAY_Y = 62;
const TRAY_PITCH = 58;
const TRAY_SCALE = 1.4;

interface SignTray {
  signs: readonly Sign[];
  /** The sign that belongs in each slot. It moves there from the tray when the row shows it. */
  solutionSigns: readonly Sign[];
  dimmedSigns?: readonly Sign[];
}

/** The row, and below it the signs that are not yet in their slots. */
export function buildRowWithTray(
  row: SignRow,
  { signs, solutionSigns, dimmedSigns = [] }: SignTray,
): Shape[] {
  const rowShapes = buildSignRow(row);
  const discs = signs.map((sign) =>
    buildSignDisc({
      id: solutionSigns.includes(sign) ? `row-sign-${solutionSigns.indexOf(sign)}` : `unused-sign-${sign}`,
      sign,
      scaleX: TRAY_SCALE,
      scaleY: TRAY_SCALE,
      opacity: dimmedSigns.includes(sign) ? DIMMED_OPACITY : 1,
    }),
  );
  const tray = translateShapes(arrangeArray(discs, { columnCount: signs.length, pitch: TRAY_PITCH }), {
    y: TRAY_Y,
  });
  return [...rowShapes, ...tray.filter((disc) => rowShapes.every(({ id }) => id !== disc.id))];
}
