import { listSpokenTexts } from '../../src/domain/question-speech';
import type { Params, Template } from '../../src/domain/template';
import { type Fragment, splitFragments } from '../../src/narration/fragments';
import { sampleParams } from '../content/sample-params';
import { countWords, formatSentence, splitSentences } from './sentences';

const MAX_PARAM_SET_COUNT = 5000;
const SAMPLE_SEED = 7919;

/** A fragment as the words [startWordIndex, endWordIndex) of the normalized sentence that it is cut from. */
export interface FragmentSource {
  key: string;
  sentence: string;
  startWordIndex: number;
  endWordIndex: number;
}

/** Returns every text that the app can speak for one question. */
export function listTemplateTexts(template: Template, params: Params): string[] {
  const question = template.createQuestion(params);
  return [
    ...listSpokenTexts(question, question.choices ?? []),
    ...question.buildHint().map((step) => step.text),
    ...question.buildExplanation().map((step) => step.text),
    ...question.listMistakes().map((mistake) => mistake.feedback),
  ];
}

function locateFragment(fragment: Fragment, sentence: readonly Fragment[]): FragmentSource {
  const precedingFragments = sentence.slice(0, sentence.indexOf(fragment));
  const startWordIndex = countWords(precedingFragments.flatMap(({ tokens }) => tokens));
  return {
    key: fragment.key,
    sentence: formatSentence(sentence.flatMap(({ tokens }) => tokens)),
    startWordIndex,
    endWordIndex: startWordIndex + countWords(fragment.tokens),
  };
}

function* enumerateSentences(template: Template): Generator<Fragment[]> {
  const paramSets = sampleParams(template, MAX_PARAM_SET_COUNT, SAMPLE_SEED);
  const texts = new Set(paramSets.flatMap((params) => listTemplateTexts(template, params)));
  for (const text of texts) yield* splitSentences(splitFragments(text, template.variableWords));
}

/** Returns the distinct topic fragments, each in the first sentence that contains it. Deterministic. */
export function collectTopicFragments(templates: readonly Template[]): FragmentSource[] {
  const sourcesByKey = new Map<string, FragmentSource>();
  for (const template of templates) {
    for (const sentence of enumerateSentences(template)) {
      const newFragments = sentence.filter(({ file, key }) => file === 'topic' && !sourcesByKey.has(key));
      for (const fragment of newFragments) sourcesByKey.set(fragment.key, locateFragment(fragment, sentence));
    }
  }
  return [...sourcesByKey.values()];
}
