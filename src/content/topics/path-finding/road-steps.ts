import { buildVerdict } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createLabel, markBlue, markPink, type Step } from '../../../scene';
import { buildRoadMap, getDurationMin, listArrivalRoutes, type Road } from './road-map';

function formatArrival(route: readonly Road[]): string {
  return `${getDurationMin(route.slice(0, -1))} + ${getItem(route, -1).durationMin} = ${getDurationMin(route)}`;
}

/** Solves the two junctions that need no comparison, then highlights the roads into the third. */
export function buildOpeningSteps(roads: readonly Road[]): Step[] {
  const solvedCount = 2;
  const incomingRoads = roads.filter(({ to }) => to === solvedCount);
  return [
    {
      text: 'At each corner, write the quickest time to get there.',
      shapes: buildRoadMap(roads, { solvedCount }),
    },
    {
      text: 'Two roads lead to the next corner. Add each sign to the time before it.',
      shapes: buildRoadMap(roads, { solvedCount, highlights: [{ roads: incomingRoads, tone: 'purple' }] }),
    },
  ];
}

export function buildComparisonStep(roads: readonly Road[], junctionIndex: number): Step {
  const routes = listArrivalRoutes(roads, junctionIndex);
  const quickRoute = getItem(routes, 0);
  const slowRoute = getItem(routes, 1);
  const quickSum = markBlue(formatArrival(quickRoute));
  const slowSum = markPink(formatArrival(slowRoute));
  const map = buildRoadMap(roads, {
    solvedCount: junctionIndex + 1,
    highlights: [
      { roads: quickRoute.slice(-1), tone: 'blue' },
      { roads: slowRoute.slice(-1), tone: 'pink' },
    ],
  });
  return {
    text: `Here, ${quickSum} is quicker than ${slowSum}.`,
    shapes: [
      ...map,
      createLabel({ id: `quick-sum-${junctionIndex}`, text: quickSum, fontSize: 24, y: 90 }),
      createLabel({
        id: `slow-sum-${junctionIndex}`,
        text: slowSum,
        fontSize: 24,
        y: 120,
        syncWord: 'quicker',
      }),
      buildVerdict({ id: `verdict-${junctionIndex}`, isCorrect: true, x: 86, y: 90, syncWord: 'quicker' }),
    ],
  };
}
