import { sum } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { appendEquation } from '../../../diagrams/equation';
import { getItem } from '../../../domain/lists';
import { markGreen, markTone, translateShapes, type Shape, type Step } from '../../../scene';
import { formatCount } from '../../text';
import { listViewSquares } from './stack-view';
import { buildTowerMap } from './tower-map';
import {
  buildFlatView,
  buildHighlightedLine,
  buildHighlightedStack,
  getSightLine,
  LINE_TONES,
} from './view-pictures';
import type { ViewScene } from './view-pictures';

const MAP_OFFSET = { x: -102 };

export const STACK_AREA = { width: 122, height: 172, x: 77, y: 14 };

function buildMap(scene: ViewScene, lineCount: number): Shape[] {
  return translateShapes(buildTowerMap(scene, lineCount), MAP_OFFSET);
}

function buildSightArrow(scene: ViewScene, lineIndex: number): Shape[] {
  return buildArrow({ id: 'sight', ...getSightLine(scene, lineIndex), tone: 'red' });
}

export function buildIntroStep(scene: ViewScene): Step {
  return {
    text: 'Each arrow points along a line of towers. The line looks as tall as its tallest tower.',
    shapes: [...buildMap(scene, 0), ...buildHighlightedStack(scene, 0), ...buildSightArrow(scene, 0)],
  };
}

export function buildTallestTowerStep(scene: ViewScene, maxHeight: number, lineIndex: number): Step {
  const tone = getItem(LINE_TONES, lineIndex);
  return {
    text: `Find the tallest tower in the ${tone} line. Koala sees ${markTone(tone, formatCount(maxHeight, 'square'))} there.`,
    shapes: [
      ...buildMap(scene, lineIndex + 1),
      ...buildHighlightedLine(scene, lineIndex),
      ...buildSightArrow(scene, lineIndex),
    ],
  };
}

export function buildTotalStep(scene: ViewScene, maxHeights: readonly number[]): Step {
  const lineCount = maxHeights.length;
  const total = sum(maxHeights);
  const expression = maxHeights
    .map((height, index) => markTone(getItem(LINE_TONES, index), height))
    .join(' + ');
  const map = buildMap(scene, lineCount);
  const squares = listViewSquares(scene.heights, scene.side);
  const flatView = translateShapes(buildFlatView(squares, 27), { x: STACK_AREA.x, y: 6 });
  return {
    text: `Here is Koala’s view. It has ${expression} = ${markGreen(total)} squares.`,
    frames: [[...map, ...buildHighlightedStack(scene, lineCount)]],
    shapes: appendEquation([...map, ...flatView], { expression, result: total }),
  };
}
