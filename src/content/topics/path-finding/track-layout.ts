import { range, uniqBy } from 'es-toolkit';

import { simplifyRoute } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import { formatPoint, type Point } from '../../../scene';

const RUN_COUNT = 4;
const RUN_LENGTH = 66;
/** The last run is shortened, so that the flag stays clear of the start. */
const FINISH_X = -102;
const LANE_YS = [19, 45, 71];
export const LANE_CODE_RANGE = { min: 0, max: LANE_YS.length ** RUN_COUNT - 1 };

/** Half of a track, from left to right. Each base-3 digit of laneCode selects the lane of one horizontal run. */
function listRunPoints(laneCode: number, ySign: number): Point[] {
  return range(RUN_COUNT).flatMap((runIndex) => {
    const y = ySign * getItem(LANE_YS, Math.floor(laneCode / LANE_YS.length ** runIndex) % LANE_YS.length);
    return [runIndex, runIndex + 1].map((index) => ({ x: (index - RUN_COUNT / 2) * RUN_LENGTH, y }));
  });
}

/** Returns the start, the corners and the finish of a track that runs to the right and back. */
export function decodeTrack(outboundLaneCode: number, returnLaneCode: number, isClockwise: boolean): Point[] {
  const ySign = isClockwise ? -1 : 1;
  const points = [
    ...listRunPoints(outboundLaneCode, ySign),
    ...listRunPoints(returnLaneCode, -ySign).reverse(),
  ];
  const finish = { ...getItem(points, -1), x: FINISH_X };
  return simplifyRoute(uniqBy([...points.slice(0, -1), finish], formatPoint));
}
