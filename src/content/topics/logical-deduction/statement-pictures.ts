import { buildCard } from '../../../diagrams/card';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildHighlight, buildStrike } from '../../../diagrams/marks';
import {
  createLabel,
  createSprite,
  getShape,
  TONES,
  translateShapes,
  type Shape,
  type Tone,
} from '../../../scene';
import { buildLineup } from './cast';
import { formatStatement, SUSPECTS, type Statement } from './statements';

const ROW_PITCH = 40;
const LINEUP_Y = 220;
const TAG_TONES = { opposite: 'blue', fib: 'red' } satisfies Record<string, Tone>;

export type StatementTag = keyof typeof TAG_TONES;

/** One row per speaker, in the order of SUSPECTS. tags[index] colours and labels statements[index]. */
export function buildStatementRows(
  statements: readonly Statement[],
  tags: readonly StatementTag[] = [],
  activeSpeaker?: CharacterName,
): Shape[] {
  return statements.flatMap((statement, index) => {
    const { speaker } = statement;
    const y = SUSPECTS.indexOf(speaker) * ROW_PITCH;
    const tag = tags[index];
    const tone = tag && TAG_TONES[tag];
    const emphasis = speaker === activeSpeaker ? 'shake' : undefined;
    const row = [
      buildCharacterHead({ id: `${speaker}-head`, name: speaker, size: 36, x: -140, y }),
      buildCard({
        id: `${speaker}-statement`,
        text: formatStatement(statement),
        tone,
        width: 196,
        height: 31,
        fontSize: 18,
        x: -19,
        y,
        emphasis,
      }),
    ];
    if (!tag) return row;
    return [
      ...row,
      createLabel({
        id: `${speaker}-tag`,
        text: tag,
        fontSize: 16,
        color: TONES[TAG_TONES[tag]].main,
        align: 'left',
        x: 87,
        y,
      }),
    ];
  });
}

/** The suspects below the statements. A single suspect outside clearedNames is highlighted. */
export function buildSuspects(clearedNames: readonly CharacterName[] = []): Shape[] {
  const lineup = translateShapes(buildLineup(SUSPECTS, 46, 72), { y: LINEUP_Y });
  const remainingNames = SUSPECTS.filter((name) => !clearedNames.includes(name));
  const around = remainingNames.map((name) => getShape(lineup, name));
  const highlights =
    around.length === 1 ? [buildHighlight({ id: 'culprit', around, tone: 'green', syncWord: 'was' })] : [];
  const strikes = clearedNames.map((name) =>
    buildStrike({ id: `${name}-strike`, over: [getShape(lineup, name)], syncWord: 'was' }),
  );
  return [...highlights, ...lineup, ...strikes];
}

/** The cake in the hands of one animal. */
export function buildHeldCake({ x, y }: Shape): Shape {
  return createSprite({ id: 'cake', name: 'shortcake', size: 34, x: x + 20, y: y - 16, syncWord: 'cake' });
}
