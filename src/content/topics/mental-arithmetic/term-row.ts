import { buildBracket } from '../../../diagrams/bracket';
import { buildCard } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { arrangeRow } from '../../../diagrams/token-row';
import { createLabel, createSprite, fitShapes, INK, stackVertically, TONES } from '../../../scene';
import type { Motion, Shape, Tone } from '../../../scene';
import type { QuestionContent } from '../../define-template';

export interface Term extends Motion {
  id: string;
  /** Negative for a term that is subtracted. */
  value: number;
  tone?: Tone;
}

interface TermRowOptions {
  fontSize?: number;
  /** For a row that continues an expression. */
  hasLeadingSign?: boolean;
}

export function createTerms(values: readonly number[], tones: readonly (Tone | undefined)[] = []): Term[] {
  return values.map((value, index) => ({ id: `term-${index}`, value, tone: tones[index] }));
}

export function formatSign(value: number): string {
  return value < 0 ? '−' : '+';
}

/** Returns "9 − 4 + 2" for the values 9, -4 and 2. */
export function formatExpression(values: readonly number[]): string {
  return values
    .map((value, index) => (index === 0 ? value : `${formatSign(value)} ${Math.abs(value)}`))
    .join(' ');
}

/** An expression as cards on y = 0. Each sign moves with the card that follows it. */
export function buildTermRow(
  terms: readonly Term[],
  { fontSize = 22, hasLeadingSign = false }: TermRowOptions = {},
): Shape[] {
  const shapes = terms.flatMap(({ value, ...term }, index) => {
    const common = { arcHeight: 30, ...term, fontSize };
    const card = buildCard({ ...common, text: Math.abs(value), height: 2.2 * fontSize });
    if (index === 0 && !hasLeadingSign) return [card];
    const color = term.tone ? TONES[term.tone].main : INK;
    return [createLabel({ ...common, id: `${term.id}-sign`, text: formatSign(value), color }), card];
  });
  return arrangeRow(shapes, fontSize / 6);
}

/** A bracket below the cards in row that belong to terms, in the tone of the first term. */
export function buildTermBracket(
  row: readonly Shape[],
  terms: readonly Term[],
  label: string | number,
): Shape[] {
  const ids = terms.map((term) => term.id);
  const around = row.filter((shape) => ids.includes(shape.id));
  return buildBracket({
    id: `bracket-${ids.join()}`,
    around,
    side: 'below',
    label,
    tone: terms[0]?.tone,
    syncWord: label,
  });
}

/** Adds a character that stands on a row of cards on y = 0. */
export function addCharacter(name: CharacterName, shapes: readonly Shape[]): Shape[] {
  const character = buildCharacter({ id: name, name, y: -36, size: 50 });
  const bulb = createSprite({ id: 'bulb', name: 'light-bulb', x: 42, y: -94, size: 30, rotation: 15 });
  return stackVertically([[character, bulb], shapes], 4);
}

export function buildExpressionQuestion(name: CharacterName, values: readonly number[]): QuestionContent {
  const row = fitShapes(buildTermRow(createTerms(values)), { width: 312, height: 68 });
  return {
    text: `What is ${formatExpression(values)}?`,
    picture: {
      shapes: addCharacter(name, row),
      description: `${name} looks for a quick way with the number cards.`,
    },
  };
}
