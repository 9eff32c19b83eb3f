import { range } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createGroup, createLabel, createPolygon, createPolyline, createRect, TONES } from '../scene';
import type { Point, Shape } from '../scene';
import { buildBadge } from './marks';

const ROOF_HEIGHT = 16;
const NUMBER_OFFSET = 14;
const BADGE_OFFSET = 16;
const LANDING_X_RATIO = 0.26;

export interface FloorLineStyle {
  width?: number;
  stepsPerFlight?: number;
  /** False shows only the lowest floors of a taller building. */
  hasRoof?: boolean;
}

interface FloorLineProps extends FloorLineStyle {
  floorCount: number;
  floorHeight: number;
  numberFontSize?: number;
}

export interface FloorLine {
  /** The walls, the roof and the numbered floors. */
  building: Shape;
  /** flights[0] joins floor 1 to floor 2. */
  flights: Shape[];
  /** landings[0] is where a climber stands on floor 1. */
  landings: Point[];
  /** Numbers the flights between two floors, beside the building. */
  buildFlightBadges: (startFloor: number, endFloor: number) => Shape[];
}

function listStairPoints(from: Point, to: Point, stepCount: number): Point[] {
  const run = (to.x - from.x) / stepCount;
  const rise = (to.y - from.y) / stepCount;
  const corners = range(stepCount).flatMap((index) => {
    const y = from.y + (index + 1) * rise;
    return [
      { x: from.x + index * run, y },
      { x: from.x + (index + 1) * run, y },
    ];
  });
  return [from, ...corners];
}

/** A building as an upright number line, with floor 1 on y = 0 and zigzag stairs between its floors. */
export function buildFloorLine(props: FloorLineProps): FloorLine {
  const {
    floorCount,
    floorHeight,
    width = 104,
    stepsPerFlight = 5,
    hasRoof = true,
    numberFontSize = 20,
  } = props;
  const height = floorCount * floorHeight;
  const landings = range(floorCount).map((index) => ({
    x: (index % 2 === 0 ? -1 : 1) * width * LANDING_X_RATIO,
    y: -index * floorHeight,
  }));
  const numberStyle = {
    x: -width / 2 - NUMBER_OFFSET,
    fontSize: numberFontSize,
    color: TONES.blue.main,
  };
  const roofPoints = [
    { x: -width / 2 - 6, y: -height },
    { x: 0, y: -height - ROOF_HEIGHT },
    { x: width / 2 + 6, y: -height },
  ];
  const children = [
    createRect({ id: 'walls', y: -height / 2, width, height, fill: '#FFF3D1' }),
    ...(hasRoof ? [createPolygon({ id: 'roof', points: roofPoints, fill: TONES.red.bright })] : []),
    ...landings.flatMap(({ y }, index) => [
      createRect({
        id: `floor-${index}`,
        y,
        width: width + 6,
        height: 3,
        radius: 1.5,
        fill: TONES.blue.bright,
      }),
      createLabel({ id: `floor-${index}-number`, text: index + 1, y, ...numberStyle }),
    ]),
  ];
  const flights = landings.slice(1).map((landing, index) => {
    const points = listStairPoints(getItem(landings, index), landing, stepsPerFlight);
    return createPolyline({ id: `flight-${index}`, points, stroke: TONES.pink.main, strokeWidth: 2 });
  });

  function buildFlightBadges(startFloor: number, endFloor: number): Shape[] {
    return flights
      .slice(startFloor - 1, endFloor - 1)
      .map(({ id, y }, index) =>
        buildBadge({ id: `${id}-badge`, text: index + 1, tone: 'pink', x: width / 2 + BADGE_OFFSET, y }),
      );
  }

  return {
    building: createGroup({ id: 'building', children, entrance: 'fade' }),
    flights,
    landings,
    buildFlightBadges,
  };
}
