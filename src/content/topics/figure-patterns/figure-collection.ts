import { range } from 'es-toolkit';

import { buildFigure } from '../../../diagrams/figure';
import { getCellCenter, listCells } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';
import type { Shape } from '../../../scene';
import { formatCount, formatList } from '../../text';

export const COLLECTION_FIGURES = ['circle', 'star', 'heart'] as const;
export type CollectionFigure = (typeof COLLECTION_FIGURES)[number];

/** One element for each figure that is drawn. */
export type Collection = CollectionFigure[];

const TONES_BY_FIGURE = { circle: 'blue', star: 'yellow', heart: 'red' } as const;
const LAYOUT = { rowCount: 3, columnCount: 3, cellSize: 21.5 };
/** Scatters figures of one kind, so that they have to be counted. */
const CELL_ORDER = [4, 0, 8, 2, 6, 1, 5, 3, 7];
const DIMMED_OPACITY = 0.15;

export function createCollection(names: readonly CollectionFigure[], counts: readonly number[]): Collection {
  return names.flatMap((name, index) => range(getItem(counts, index)).map(() => name));
}

export function countFigures(collection: Collection, name: CollectionFigure): number {
  return collection.filter((figure) => figure === name).length;
}

export function describeCollection(collection: Collection): string {
  return formatList(COLLECTION_FIGURES.map((name) => formatCount(countFigures(collection, name), name)));
}

export function buildCollection(
  collection: Collection,
  highlightedNames: readonly CollectionFigure[] = COLLECTION_FIGURES,
): Shape[] {
  return collection.map((name, index) => {
    const position = getCellCenter(LAYOUT, getItem(listCells(LAYOUT), getItem(CELL_ORDER, index)));
    const opacity = highlightedNames.includes(name) ? 1 : DIMMED_OPACITY;
    return buildFigure({
      id: `${name}-${index}`,
      name,
      tone: TONES_BY_FIGURE[name],
      size: 19,
      opacity,
      ...position,
    });
  });
}
