import { chunk, sumBy } from 'es-toolkit';

import type { Unit } from '../../content/content-schema';
import { MAX_STAR_COUNT } from '../../domain/mastery';
import type { CourseEntry } from '../../store/selectors/progress';

/** A topic's tile, or the unit's challenge tile. */
type TileEntry = CourseEntry | 'challenge';

interface UnitSection {
  key: string;
  unit: Unit;
  starCount: number;
  maxStarCount: number;
  /** One element for each row of the grid. */
  data: { key: string; entries: TileEntry[] }[];
}

/** Groups course into SectionList sections. Omits units without topics. */
export function buildUnitSections(units: Unit[], course: CourseEntry[], columnCount: number): UnitSection[] {
  const sections = units.map((unit) => {
    const unitEntries = course.filter(({ topic }) => topic.unitId === unit.id);
    return {
      key: unit.id,
      unit,
      starCount: sumBy(unitEntries, ({ starCount }) => starCount),
      maxStarCount: unitEntries.length * MAX_STAR_COUNT,
      data: chunk<TileEntry>([...unitEntries, 'challenge'], columnCount).map((entries, rowIndex) => ({
        key: String(rowIndex),
        entries,
      })),
    };
  });
  return sections.filter(({ maxStarCount }) => maxStarCount > 0);
}
