import { buildCard } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildGraphNode } from '../../../diagrams/graph';
import { getItem } from '../../../domain/lists';
import { createGroup, createLabel, createPolyline, createRect, TONES } from '../../../scene';
import type { PathStyle, Point, Shape, ShapeProps, Tone } from '../../../scene';

const CELL_RADIUS = 23;
const HIGHLIGHT_TONES: Tone[] = ['blue', 'pink'];

/** Cell indexes. */
export type Line = readonly number[];

export interface NumberFigure {
  /** The solution, by cell index. */
  values: readonly number[];
  centers: readonly Point[];
  /** Includes targetIndex. */
  blankIndexes: readonly number[];
  /** The blank that shows a question mark. */
  targetIndex: number;
  /** Lines that are drawn behind the cells. */
  connectors?: readonly Line[];
  /** Draws the cells as cards instead of discs. */
  cardSize?: { width: number; height: number };
  /** Stands to the left of the figure. */
  character?: CharacterName;
  /** Shown to the right of the figure. */
  total?: number;
}

export interface FigureState {
  /** Blanks that show their value. */
  filledIndexes?: readonly number[];
  /** The first is blue and the second is pink. */
  highlightedLines?: readonly Line[];
  /** Cells that are red. */
  guessedIndexes?: readonly number[];
}

function getCellTone(figure: NumberFigure, state: FigureState, index: number): Tone {
  const { highlightedLines = [], guessedIndexes = [] } = state;
  if (guessedIndexes.includes(index)) return 'red';
  if (index === figure.targetIndex) return 'green';
  if (figure.blankIndexes.includes(index)) return 'orange';
  return HIGHLIGHT_TONES[highlightedLines.findIndex((line) => line.includes(index))] ?? 'yellow';
}

function buildStroke({ centers }: NumberFigure, line: Line, props: ShapeProps & PathStyle): Shape {
  const points = line.map((index) => getItem(centers, index));
  return createPolyline({ ...props, id: `${props.id}-${line.join()}`, points, entrance: 'draw' });
}

/** A band behind discs. Cards would hide a band, so each gets an outline. */
function buildLineHighlight(figure: NumberFigure, line: Line, tone: Tone): Shape[] {
  const { centers, cardSize } = figure;
  const { main, bright, tint } = TONES[tone];
  if (!cardSize) {
    return [buildStroke(figure, line, { id: 'lit', stroke: bright, strokeWidth: 60, opacity: 0.5 })];
  }
  const size = { width: cardSize.width + 10, height: cardSize.height + 12, radius: 13 };
  const style = { fill: tint, stroke: main, strokeWidth: 2 };
  return line.map((cellIndex, indexInLine) => {
    const { x, y } = getItem(centers, cellIndex);
    return createRect({ id: `lit-${tone}-${indexInLine}`, x, y: y + 1, ...size, ...style });
  });
}

export function buildSideCharacter(name: CharacterName): Shape {
  return buildCharacter({ id: name, name, x: -130, y: 42, size: 58 });
}

export function buildTotalSign(total: number): Shape {
  const children = [
    createLabel({ id: 'title', text: 'Total', y: -38, fontSize: 17, color: TONES.purple.main }),
    buildCard({ id: 'value', text: total, tone: 'purple', width: 50, height: 48 }),
  ];
  return createGroup({ id: 'total', x: 132, y: -10, children, syncWord: total });
}

/** A cell has the id `cell-${index}` when it shows its value, and `blank-${index}` before that. */
export function buildNumberFigure(figure: NumberFigure, state: FigureState = {}): Shape[] {
  const { values, centers, blankIndexes, targetIndex, connectors = [], cardSize, character, total } = figure;
  const { filledIndexes = [], highlightedLines = [] } = state;
  const cells = values.map((value, index) => {
    const isSlot = blankIndexes.includes(index) && !filledIndexes.includes(index);
    const content = isSlot
      ? { id: `blank-${index}`, text: index === targetIndex ? '?' : '' }
      : { id: `cell-${index}`, text: value };
    const props = {
      ...content,
      ...getItem(centers, index),
      tone: getCellTone(figure, state, index),
      isSlot,
    };
    return cardSize
      ? buildCard({ ...props, ...cardSize })
      : buildGraphNode({ ...props, radius: CELL_RADIUS });
  });
  return [
    ...highlightedLines.flatMap((line, index) =>
      buildLineHighlight(figure, line, getItem(HIGHLIGHT_TONES, index)),
    ),
    ...connectors.map((line) =>
      buildStroke(figure, line, { id: 'connector', stroke: TONES.grey.main, strokeWidth: 5 }),
    ),
    ...(character ? [buildSideCharacter(character)] : []),
    ...(total === undefined ? [] : [buildTotalSign(total)]),
    ...cells,
  ];
}
