import { differenceBy } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { getItem } from '../../../domain/lists';
import { markGreen, markPurple, markTone, sequenceShapes } from '../../../scene';
import type { Shape, Step, Tone } from '../../../scene';
import { countRoutes, type Junction } from './street-grid';
import { buildObstacles, buildRouteCount, buildStreetArrow, buildStreets } from './street-map';

const SOURCE_TONES: Tone[] = ['blue', 'pink'];

export const STREET_RULE = 'Pig walks home along the streets, going only right or down on the map.';
export const STREET_QUESTION = 'How many different ways can Pig go?';

/** Shows every count of 0 and the counts before endIndex. Those from startIndex on enter one by one. */
export function buildCountedStreets(
  junctions: readonly Junction[],
  startIndex: number,
  endIndex: number,
): Shape[] {
  const knownJunctions = junctions.filter(({ routeCount }, index) => index < startIndex || routeCount === 0);
  const newJunctions = junctions.slice(startIndex, endIndex).filter(({ routeCount }) => routeCount > 0);
  return [
    ...buildStreets(junctions),
    ...knownJunctions.map((junction) => buildRouteCount(junction)),
    ...buildObstacles(junctions, true),
    ...sequenceShapes(newJunctions.map((junction) => buildRouteCount(junction))),
  ];
}

function formatSum({ sources }: Junction): string {
  return sources
    .map(({ routeCount }, index) => markTone(getItem(SOURCE_TONES, index), routeCount))
    .join(' + ');
}

/** Adds the counts of the two sources of junctions[index]. */
function buildAddition(junctions: readonly Junction[], index: number, tone: Tone): Shape[] {
  const junction = getItem(junctions, index);
  const sourceShapes = junction.sources.flatMap((source, sourceIndex) => {
    const sourceTone = getItem(SOURCE_TONES, sourceIndex);
    return [buildRouteCount(source, sourceTone), ...buildStreetArrow(source, junction, sourceTone)];
  });
  const otherShapes = differenceBy(
    buildCountedStreets(junctions, index, index),
    sourceShapes,
    ({ id }) => id,
  );
  const shapes = [...otherShapes, ...sourceShapes, { ...buildRouteCount(junction, tone), syncWord: '=' }];
  return appendEquation(shapes, { expression: formatSum(junction), result: junction.routeCount, tone });
}

function findFirstMergeIndex(junctions: readonly Junction[]): number {
  return junctions.findIndex(({ routeCount }) => routeCount > 1);
}

/** Counts up to the first junction at which two routes meet. */
export function buildOpeningSteps(junctions: readonly Junction[]): Step[] {
  const mergeIndex = findFirstMergeIndex(junctions);
  const merge = getItem(junctions, mergeIndex);
  return [
    {
      text: 'Write how many ways lead to each corner. Only 1 way leads to these.',
      shapes: buildCountedStreets(junctions, 0, mergeIndex),
    },
    {
      text: `Pig comes here from above or from the left. So add: ${formatSum(merge)} = ${markPurple(merge.routeCount)} ways.`,
      shapes: buildAddition(junctions, mergeIndex, 'purple'),
    },
  ];
}

/** Continues from buildOpeningSteps to the goal. */
export function buildClosingSteps(junctions: readonly Junction[]): Step[] {
  const goalIndex = junctions.length - 1;
  return [
    {
      text: 'At every corner, add the numbers that lead into it.',
      shapes: buildCountedStreets(junctions, findFirstMergeIndex(junctions) + 1, goalIndex),
    },
    {
      text: `At the house, that makes ${formatSum(getItem(junctions, goalIndex))} = ${markGreen(countRoutes(junctions))} ways.`,
      shapes: buildAddition(junctions, goalIndex, 'green'),
    },
  ];
}
