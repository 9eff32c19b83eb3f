import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createGroup, createLabel, createRect, createSprite, getWidth, TONES, WHITE } from '../../../scene';
import type { Point, Shape, ShapeProps, Tone } from '../../../scene';
import { buildSnail, buildWell, WELL_HEIGHT, type Climb } from './well';

const TRAIL_LEFT = -114;
const TRAIL_WIDTH = 196;

export function countClimbDays({ depth, dayRise, nightSlip }: Climb): number {
  return Math.ceil((depth - dayRise) / (dayRise - nightSlip)) + 1;
}

/** Element n is the altitude after n half-days. The last element is `depth`. */
function listAltitudes(climb: Climb): number[] {
  const { depth, dayRise, nightSlip } = climb;
  return range(countClimbDays(climb)).flatMap((dayIndex) => {
    const morningAltitude = dayIndex * (dayRise - nightSlip);
    return [morningAltitude, Math.min(depth, morningAltitude + dayRise)];
  });
}

/** The background keeps the label legible where it crosses the floor or the top line of the well. */
function buildAltitudeLabel(altitude: number, tone: Tone, props: ShapeProps): Shape {
  const label = createLabel({ id: 'text', text: altitude, fontSize: 17, color: TONES[tone].main });
  const width = getWidth(label.localBounds) + 4;
  const background = createRect({ id: 'background', width, height: 16, radius: 5, fill: WHITE });
  return createGroup({ ...props, children: [background, label] });
}

/** An arrow for one half-day with the altitude at its tip, and the number of the day below a climb. */
function buildTrailLeg(depth: number, altitudes: readonly number[], legIndex: number): Shape[] {
  function getTrailPoint(index: number): Point {
    return {
      x: TRAIL_LEFT + (index * TRAIL_WIDTH) / (altitudes.length - 1),
      y: (-getItem(altitudes, index) / depth) * WELL_HEIGHT,
    };
  }
  const isDay = legIndex % 2 === 0;
  const tone = isDay ? 'blue' : 'pink';
  const from = getTrailPoint(legIndex);
  const to = getTrailPoint(legIndex + 1);
  const leg = [
    ...buildArrow({ id: `leg-${legIndex}`, from, to, tone }),
    buildAltitudeLabel(getItem(altitudes, legIndex + 1), tone, {
      id: `altitude-${legIndex}`,
      x: to.x,
      y: to.y + (isDay ? -10 : 10),
    }),
  ];
  if (!isDay) return leg;
  return [
    ...leg,
    buildBadge({
      id: `day-${legIndex}`,
      text: legIndex / 2 + 1,
      tone: 'green',
      x: (from.x + to.x) / 2,
      y: 18,
    }),
  ];
}

/** Element n shows the climb after n half-days, under the sun or the moon. */
export function listClimbFrames(climb: Climb): Shape[][] {
  const { depth } = climb;
  const altitudes = listAltitudes(climb);
  const legs = range(altitudes.length - 1).map((legIndex) => buildTrailLeg(depth, altitudes, legIndex));
  const scenery = [
    ...buildWell(`${depth} m`),
    createLabel({ id: 'day-heading', text: 'day', x: -140, y: 17, fontSize: 17, color: TONES.green.main }),
  ];
  return altitudes.map((altitude, legCount) => {
    const skyName = legCount > 0 && legCount % 2 === 0 ? 'crescent-moon' : 'sun';
    const sky = createSprite({ id: skyName, name: skyName, size: 32, x: -84, y: -WELL_HEIGHT - 20 });
    return [...scenery, sky, ...legs.slice(0, legCount).flat(), buildSnail(depth, altitude)];
  });
}
