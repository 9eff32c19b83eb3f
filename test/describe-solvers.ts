import type { Params, Question, Template } from '../src/domain/template';
import { stripMarks } from '../src/scene';
import { sampleParams } from '../tools/content/sample-params';
import { parseNumbers } from './read-question';

const SAMPLE_COUNT = 300;
const SEED = 2718;

interface SolverInput {
  /** The question and its clues, without colour marks. */
  text: string;
  /** The integers in `text`, in order. */
  numbers: number[];
  question: Question;
  params: Params;
}

/** Returns every answer (a number or a choice id) that fits the question. */
type Solver = (input: SolverInput) => (number | string)[];

/** Declares one test per template: its independent solver finds the template's answer and no other. */
export function describeSolvers(templates: Template[], solversByName: Record<string, Solver>) {
  describe.each(templates)('$id', (template) => {
    it('has the only answer that the independent solver finds', () => {
      const solve = solversByName[template.id.split('/')[1]];
      if (!solve) throw new Error(`solversByName has no solver for template ${template.id}`);
      expect.hasAssertions();

      for (const params of sampleParams(template, SAMPLE_COUNT, SEED)) {
        const question = template.createQuestion(params);
        const text = stripMarks([question.text, ...question.clues].join(' '));
        const numbers = parseNumbers(text);

        const answers = solve({ text, numbers, question, params }).map(String);

        expect({ params, answers }).toEqual({ params, answers: [question.answer] });
      }
    });
  });
}
