import { attempt } from 'es-toolkit';

import { tokenizeSpeech } from '../../../src/narration/speech-tokens';
import { stripMarks } from '../../../src/scene';

/** Words that end in "s" and correctly follow "1". */
const NON_PLURAL_WORDS =
  'is|was|has|as|plus|minus|less|this|its|times|equals|makes|gives|leaves|goes|does|gets|comes|means|stays|moves|shows|needs|takes|stands|becomes|always|across|bus|glass|cross|class|press|fits|sits|lands|belongs|weighs|balances|costs|holds|adds';
const COUNTED_NOUNS =
  'animal|ten|one|dot|square|step|day|hour|minute|coin|cent|piece|gap|group|row|pair|cut|tree|week|bead|card|block';

const FAULT_PATTERNS: Record<string, RegExp> = {
  'an unformatted value': /undefined|NaN|Infinity|\bnull\b|\[object/,
  'a negative number': /(^|[\s(])[-−]\d/,
  'a number that is not an integer': /\d\.\d/,
  'a number above 9999': /\d{5}/,
  'a plural noun after 1': new RegExp(`(?<![\\w:/])1 (?!(${NON_PLURAL_WORDS})\\b)[a-z]+s\\b`),
  'a singular noun after a count other than 1': new RegExp(
    `(?<![\\w:/])(?!1 )\\d+ (${COUNTED_NOUNS})([.,?!:]| (in|of|and|are|is|to)\\b)`,
  ),
  'a verb that disagrees with its count': /\b[Tt]here (are 1|is (?!1 )\d+) [a-z]/,
  'a wrong article': /(\ba|^A) (8\d*|11|18|(?!one|u[ns][ie])[aeiou][a-z]+)\b(?<!^A (is|and|or|in|on|at))/,
  'a synonym of "bigger" or "biggest"': /\b(larger|largest|greater|greatest)\b/i,
  'a synonym of "two times"': /\btwice\b/i,
  'a synonym of "in all"': /\b(altogether|in total)\b/i,
  'a synonym of "take away"': /\bsubtract/i,
  'irregular spacing': / {2}|^ | $| [.,!]/,
};

/** Labels may show a signed step such as "−2" and a row of digits. */
const LABEL_FAULTS = ['an unformatted value', 'a number that is not an integer', 'a plural noun after 1'];

function listPatternFaults(text: string, faults: readonly string[]): string[] {
  return faults
    .filter((fault) => FAULT_PATTERNS[fault]?.test(text))
    .map((fault) => `text has ${fault}: "${text}"`);
}

export function findLabelTextFaults(text: string): string[] {
  const negativeFaults = /(^|\s)-\d/.test(text) ? [`text has a negative number: "${text}"`] : [];
  return [...listPatternFaults(text, LABEL_FAULTS), ...negativeFaults];
}

/** Checks text that is displayed and spoken. Numbers count as words and operators do not. */
export function findSentenceFaults(richText: string, maxWordCount: number): string[] {
  const text = stripMarks(richText);
  const faults = listPatternFaults(text, Object.keys(FAULT_PATTERNS));
  const wordCount = text.split(/\s+/).filter((word) => /\w/.test(word)).length;
  if (wordCount > maxWordCount) faults.push(`text has ${wordCount} words, above ${maxWordCount}: "${text}"`);
  const [speechError] = attempt(() => tokenizeSpeech(richText));
  if (speechError) faults.push(`text cannot be spoken: ${String(speechError)}`);
  return faults;
}
