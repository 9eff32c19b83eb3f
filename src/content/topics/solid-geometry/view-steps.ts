import { buildPill } from '../../../diagrams/card';
import { copyShapes } from '../../../diagrams/shape-ids';
import { getItem } from '../../../domain/lists';
import { markTone, stackVertically, translateShapes, type Step } from '../../../scene';
import { formatCount } from '../../text';
import { listViewSquares } from './stack-view';
import {
  buildFlatView,
  buildHighlightedStack,
  buildViewedFaces,
  buildViewer,
  LINE_TONES,
} from './view-pictures';
import type { ViewScene } from './view-pictures';

const COLUMN_NAMES = ['On the left', 'In the middle', 'On the right'];
const ROW_NAMES = [
  'The front row is on Panda’s left. There',
  'In the middle',
  'The back row is on Panda’s right. There',
];

export function buildLineStep(scene: ViewScene, lineLength: number, lineIndex: number): Step {
  const lineName = getItem(scene.side === 'right' ? ROW_NAMES : COLUMN_NAMES, lineIndex);
  const subject = scene.side === 'top' ? 'the tower tops show' : 'the tallest tower shows';
  return {
    text: `${lineName}, ${subject} ${markTone(getItem(LINE_TONES, lineIndex), formatCount(lineLength, 'square'))}.`,
    shapes: [...buildHighlightedStack(scene, lineIndex + 1), ...buildViewer(scene, 'Panda')],
  };
}

/** Copies of the coloured faces leave the stack and form the flat view beside it. */
export function buildFlatViewStep(scene: ViewScene): Step {
  const stack = [...buildHighlightedStack(scene, LINE_TONES.length), ...buildViewer(scene, 'Panda')];
  const squares = copyShapes(buildFlatView(listViewSquares(scene.heights, scene.side), 32));
  const caption = buildPill({
    id: 'caption',
    text: 'Panda sees',
    tone: 'green',
    fontSize: 15,
    syncWord: 'That',
  });
  const flatView = stackVertically([squares, [caption]], 8);
  return {
    text: 'Lay those squares flat, side by side. That is what Panda sees.',
    frames: [[...stack, ...copyShapes(buildViewedFaces(scene))]],
    shapes: [...translateShapes(stack, { x: -42 }), ...translateShapes(flatView, { x: 102, y: -38 })],
  };
}
