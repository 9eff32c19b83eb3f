import { buildArrow } from '../../../diagrams/arrow';
import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { translateShapes, type Shape, type Tone } from '../../../scene';
import { buildUnknownPanel, panelFace } from './panel';

export interface NestedFigure {
  outerName: FigureName;
  innerName: FigureName;
  outerTone: Tone;
  innerTone: Tone;
}

const PANEL_OFFSET = 52;

export function swapShapes(figure: NestedFigure): NestedFigure {
  return { ...figure, outerName: figure.innerName, innerName: figure.outerName };
}

export function swapTones(figure: NestedFigure): NestedFigure {
  return { ...figure, outerTone: figure.innerTone, innerTone: figure.outerTone };
}

export function removeTones(figure: NestedFigure): NestedFigure {
  return { ...figure, outerTone: 'grey', innerTone: 'grey' };
}

export function describeNestedFigure({ outerName, innerName, outerTone, innerTone }: NestedFigure): string {
  return `A ${innerTone} ${innerName} inside a ${outerTone} ${outerName}`;
}

/** Each figure has its name as id, so that it grows or shrinks when the shapes swap. */
export function buildNestedFigure({ outerName, innerName, outerTone, innerTone }: NestedFigure): Shape[] {
  const innerY = outerName === 'triangle' ? 7 : 0.5;
  return [
    buildFigure({ id: outerName, name: outerName, tone: outerTone, size: 58 }),
    buildFigure({ id: innerName, name: innerName, tone: innerTone, size: 22, y: innerY }),
  ];
}

/** "source → result". Without a result, the second panel is a question mark. */
export function buildChange(id: string, source: NestedFigure, result?: NestedFigure): Shape[] {
  const sourceShapes = [panelFace, ...buildNestedFigure(source)].map((shape) => ({
    ...shape,
    id: `source-${shape.id}`,
  }));
  const resultShapes = result
    ? [panelFace, ...buildNestedFigure(result)]
    : [buildUnknownPanel({ id: 'unknown' })];
  return [
    ...translateShapes(sourceShapes, { x: -PANEL_OFFSET }),
    ...buildArrow({ id: 'arrow', from: { x: -11, y: 0 }, to: { x: 11, y: 0 } }),
    ...translateShapes(resultShapes, { x: PANEL_OFFSET }),
  ].map((shape) => ({ ...shape, id: `${id}-${shape.id}` }));
}
