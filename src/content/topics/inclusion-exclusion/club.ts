import type { CharacterName } from '../../../diagrams/character';
import type { SpriteName } from '../../../scene';

interface Activity {
  label: string;
  sprite: SpriteName;
}

export interface ClubTheme {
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
export interface Club extends Required<RegionCounts> {
  theme: ClubTheme;
  firstCount: number;
  secondCount: number;
  unionCount: number;
  total: number;
}

export const REGION_PARAMS = {
  firstOnlyCount: { min: 2, max: 8 },
  bothCount: { min: 2, max: 6 },
  secondOnlyCount: { min: 2, max: 8 },
};

export function createClub(theme: ClubTheme, counts: RegionCounts): Club {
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
