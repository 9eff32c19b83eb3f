import { buildFigure, type FigureName } from '../../../diagrams/figure';
import type { Shape, ShapeProps, Tone } from '../../../scene';

/** A tone and the figure that identifies it without colour vision. */
export interface Swatch {
  tone: Tone;
  figureName: FigureName;
}

export const SWATCHES = {
  red: { tone: 'red', figureName: 'heart' },
  blue: { tone: 'blue', figureName: 'circle' },
  green: { tone: 'green', figureName: 'triangle' },
  yellow: { tone: 'yellow', figureName: 'star' },
  purple: { tone: 'purple', figureName: 'square' },
  orange: { tone: 'orange', figureName: 'diamond' },
} satisfies Record<string, Swatch>;

/** The swatch's figure in white, for a surface of the swatch's tone. */
export function buildEmblem({ tone, figureName }: Swatch, props: ShapeProps & { size: number }): Shape {
  return buildFigure({ ...props, name: figureName, tone, isHollow: true });
}
