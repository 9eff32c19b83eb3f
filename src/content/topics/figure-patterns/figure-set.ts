import { capitalize, groupBy, partition, range } from 'es-toolkit';

import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { getPointOnCircle, scaleShapes, stackVertically, type Shape, type Tone } from '../../../scene';
import { buildPanel, prependFeatureName } from './panel';

/** Spelled as they are shown and spoken. */
export const FEATURES = ['shape', 'colour', 'number'] as const;
export type Feature = (typeof FEATURES)[number];

export interface FigureSet {
  id: string;
  values: { shape: FigureName; colour: Tone; number: number };
}

export function buildSetFigures({ values: { shape, colour, number } }: FigureSet): Shape[] {
  const ringRadius = number === 1 ? 0 : 12 + 2 * number;
  return range(number).map((index) => {
    const position = getPointOnCircle(ringRadius, ((index + 0.5) * 360) / number + 180);
    return buildFigure({ id: `${shape}-${index}`, name: shape, tone: colour, size: 26, ...position });
  });
}

export function buildSetPanel(set: FigureSet): Shape {
  return buildPanel({ id: set.id }, buildSetFigures(set));
}

export function buildSortedRows(sets: FigureSet[], feature: Feature): Shape[] {
  const groups = Object.values(groupBy(sets, ({ values }) => values[feature]));
  const rows = groups.map((group, index) => {
    const panels = arrangeRow(scaleShapes(group.map(buildSetPanel), 1.2));
    return [buildHighlight({ id: `row-${index}`, around: panels, tone: 'purple' }), ...panels];
  });
  const shapes = stackVertically(rows, 10);
  const [highlights, panels] = partition(shapes, ({ id }) => id.startsWith('row-'));
  return prependFeatureName(capitalize(feature), [...highlights, ...panels]);
}
