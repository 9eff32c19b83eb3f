import { buildCard } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildPlaceValueChart, CHART_CARD_HEIGHT } from '../../../diagrams/place-value-chart';
import { arrangeRow } from '../../../diagrams/token-row';
import { translateShapes, type Motion, type Shape, type Tone } from '../../../scene';

/** The default id derives from digit, so a picture with equal digits must pass ids. */
export function buildDigitCard(digit: number, props: Motion & { id?: string; tone?: Tone } = {}): Shape {
  return buildCard({
    id: `card-${digit}`,
    text: digit,
    height: CHART_CARD_HEIGHT,
    width: 42,
    fontSize: 30,
    ...props,
  });
}

interface CardTableProps {
  name: CharacterName;
  digits: readonly number[];
  /** The digits that have moved into the chart. Null is an empty slot. */
  rows: readonly (readonly (number | null)[])[];
}

/** A character and its unused digit cards above a place-value chart. */
export function buildCardTable({ name, digits, rows }: CardTableProps): Shape[] {
  const cardRows = rows.map((row) =>
    row.map((digit) => (digit === null ? null : buildDigitCard(digit, { arcHeight: 18, syncWord: digit }))),
  );
  const chart = buildPlaceValueChart({ cardRows });
  const cardRow = arrangeRow(digits.map((digit) => buildDigitCard(digit)));
  const unusedCards = cardRow.filter((card) => chart.every((shape) => shape.id !== card.id));
  const character = buildCharacter({ id: name, name, x: -112, y: -5, size: 44 });
  return [character, ...chart, ...translateShapes(unusedCards, { x: 26, y: -37 })];
}
