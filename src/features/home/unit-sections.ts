import { chunk } from 'es-toolkit';

import type { Topic, Unit } from '../../content/content-schema';
import { MAX_STAR_COUNT } from '../../domain/mastery';

/** A topic's tile, or the unit's challenge tile. */
export type TileEntry = Topic | 'challenge';

interface UnitSection {
  key: string;
  unit: Unit;
  maxStarCount: number;
  /** One element for each row of the grid. */
  data: { key: string; entries: TileEntry[] }[];
}

/** Groups topics into SectionList sections. Omits units without topics. */
export function buildUnitSections(units: Unit[], topics: Topic[], columnCount: number): UnitSection[] {
  const sections = units.map((unit) => {
    const unitTopics = topics.filter(({ unitId }) => unitId === unit.id);
    return {
      key: unit.id,
      unit,
      maxStarCount: unitTopics.length * MAX_STAR_COUNT,
      data: chunk<TileEntry>([...unitTopics, 'challenge'], columnCount).map((entries, rowIndex) => ({
        key: String(rowIndex),
        entries,
      })),
    };
  });
  return sections.filter(({ maxStarCount }) => maxStarCount > 0);
}
