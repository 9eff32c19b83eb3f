import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getSlotCenter } from '../../../diagrams/spacing';
import {
  createGroup,
  createLabel,
  createRect,
  fitShapes,
  getHeight,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';

const FULL_WIDTH = 300;
const NARROW_WIDTH = 232;
const SAMPLE_SIZE = { width: 110, height: 70 };
const SAMPLE_AREA_HEIGHT = 104;
const PADDING = 5;

interface Legend {
  entries: readonly { shapes: readonly Shape[]; caption: string }[];
  /** What is known about all the entries together. */
  summary: string;
}

/** A question's picture: one card with a captioned sample of each kind of item, above a summary. */
export function buildLegend({ entries, summary }: Legend, width: number = FULL_WIDTH): Shape[] {
  const samples = entries.flatMap(({ shapes, caption }, index) => {
    const x = getSlotCenter(index, entries.length, width);
    return [
      createGroup({ id: `sample-${index}`, x, y: 42, children: fitShapes(shapes, SAMPLE_SIZE) }),
      createLabel({ id: `caption-${index}`, text: caption, x, y: 90, fontSize: 17 }),
    ];
  });
  const label = createLabel({ id: 'summary', text: summary, fontSize: 18, color: TONES.purple.main });
  const summaryHeight = getHeight(label.localBounds) + 2 * PADDING;
  const summaryY = SAMPLE_AREA_HEIGHT + summaryHeight / 2;
  const summarySize = { width: width - 2 * PADDING, height: summaryHeight };
  const height = SAMPLE_AREA_HEIGHT + summaryHeight + PADDING;
  return [
    createRect({ id: 'card', y: height / 2, width, height, radius: 16, fill: TONES.blue.tint }),
    ...samples,
    createRect({ id: 'summary-panel', y: summaryY, ...summarySize, radius: 12, fill: WHITE }),
    { ...label, y: summaryY },
  ];
}

/** A narrower legend beside the character that the question names. */
export function buildCharacterLegend(name: CharacterName, legend: Legend): Shape[] {
  return [
    buildCharacter({ id: name, name, size: 78, x: -120, y: 134 }),
    ...translateShapes(buildLegend(legend, NARROW_WIDTH), { x: 42 }),
  ];
}
