import { buildBracket } from '../../../diagrams/bracket';
import { createRect, TONES, type Motion, type Shape, type Tone } from '../../../scene';
import { computeRowLayout, SACK_WIDTH, type AcornRows } from './acorn-rows';

/** `count` columns of one row, from startIndex, which defaults to 0. */
type SpanProps = Motion & { id: string; rowIndex: number; startIndex?: number; count: number; tone: Tone };

/** An outline around some columns of a row. */
export function buildSpanBox(model: AcornRows, props: SpanProps): Shape {
  const { rowIndex, startIndex = 0, count, tone } = props;
  const { pitch, rowHeight, getSlotCenter } = computeRowLayout(model);
  const center = getSlotCenter({ rowIndex, columnIndex: startIndex + (count - 1) / 2 });
  const size = { width: count * pitch - 1, height: rowHeight - 6, radius: 8 };
  return createRect({
    ...center,
    ...size,
    stroke: TONES[tone].main,
    strokeWidth: 2,
    entrance: 'draw',
    ...props,
  });
}

/** A bracket above some columns of the first row, or below those of another row. */
export function buildSpanBracket(
  model: AcornRows,
  { includesSack = false, ...props }: SpanProps & { label: string | number; includesSack?: boolean },
): Shape[] {
  const sackColumnCount = includesSack ? SACK_WIDTH / computeRowLayout(model).pitch : 0;
  const span = {
    startIndex: (props.startIndex ?? 0) - sackColumnCount,
    count: props.count + sackColumnCount,
  };
  const around = [buildSpanBox(model, { ...props, ...span })];
  return buildBracket({ ...props, around, side: props.rowIndex === 0 ? 'above' : 'below' });
}

/** An orange bracket above the columns by which one row exceeds the other. */
export function buildGapBracket(
  model: AcornRows,
  props: Motion & { startIndex?: number; count: number; label: string | number; tone?: Tone },
): Shape[] {
  return buildSpanBracket(model, { id: 'gap', rowIndex: 0, tone: 'orange', ...props });
}
