import type { CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { formatList } from '../../text';

export const SUSPECTS: CharacterName[] = ['Bear', 'Cat', 'Dog', 'Lion'];

/** Suspect 0 is the culprit. */
interface Claim {
  suspectIndexes: number[];
  isDenial?: boolean;
}

/** The first two claims of a pattern contradict each other. The last two are false, and identify the culprit. */
export const CLAIM_PATTERNS: Claim[][] = [
  [
    { suspectIndexes: [1] },
    { suspectIndexes: [1], isDenial: true },
    { suspectIndexes: [2] },
    { suspectIndexes: [0], isDenial: true },
  ],
  [
    { suspectIndexes: [1] },
    { suspectIndexes: [1], isDenial: true },
    { suspectIndexes: [2] },
    { suspectIndexes: [1, 3] },
  ],
  [
    { suspectIndexes: [0] },
    { suspectIndexes: [0], isDenial: true },
    { suspectIndexes: [1] },
    { suspectIndexes: [2, 3] },
  ],
  [
    { suspectIndexes: [1] },
    { suspectIndexes: [1], isDenial: true },
    { suspectIndexes: [2, 3] },
    { suspectIndexes: [0], isDenial: true },
  ],
  [
    { suspectIndexes: [0] },
    { suspectIndexes: [0], isDenial: true },
    { suspectIndexes: [1, 2] },
    { suspectIndexes: [2, 3] },
  ],
];

export interface Statement {
  speaker: CharacterName;
  /** In the order of SUSPECTS. */
  subjects: CharacterName[];
  isDenial: boolean;
}

export function createStatements(
  claims: readonly Claim[],
  suspects: readonly CharacterName[],
  speakers: readonly CharacterName[],
): Statement[] {
  return claims.map(({ suspectIndexes, isDenial = false }, index) => ({
    speaker: getItem(speakers, index),
    subjects: SUSPECTS.filter((name) => suspectIndexes.includes(suspects.indexOf(name))),
    isDenial,
  }));
}

export function formatStatement({ speaker, subjects, isDenial }: Statement): string {
  const names = formatList(
    subjects.map((name) => (name === speaker ? 'me' : name)),
    'or',
  );
  return isDenial ? `It was not ${names}.` : `It was ${names}.`;
}

export function countTrueStatements(statements: readonly Statement[], culprit: CharacterName): number {
  return statements.filter(({ subjects, isDenial }) => subjects.includes(culprit) !== isDenial).length;
}
