import type { CharacterName } from '../../../diagrams/character';
import type { SpriteName } from '../../../scene';

interface Activity {
  label: string;
  sprite: SpriteName;
}

export interface SetTheme {
  character: CharacterName;
  first: Activity;
  second: Activity;
}

interface RegionCounts {
  firstOnlyCount: number;
  bothCount: number;
  secondOnlyCount: number;
  neitherCount?: number;
}

/** Animals that belong to one, both or neither of two groups. */
export interface SetPair extends Required<RegionCounts> {
  theme: SetTheme;
  firstCount: number;
  secondCount: number;
  unionCount: number;
  total: number;
}

export const REGION_PARAMS = {
  firstOnlyCount: { min: 2, max: 7 },
  bothCount: { min: 2, max: 6 },
  secondOnlyCount: { min: 2, max: 7 },
};

export function createSetPair(theme: SetTheme, counts: RegionCounts): SetPair {
  const { firstOnlyCount, bothCount, secondOnlyCount, neitherCount = 0 } = counts;
  const unionCount = firstOnlyCount + bothCount + secondOnlyCount;
  return {
    ...counts,
    theme,
    neitherCount,
    firstCount: firstOnlyCount + bothCount,
    secondCount: secondOnlyCount + bothCount,
    unionCount,
    total: unionCount + neitherCount,
  };
}
