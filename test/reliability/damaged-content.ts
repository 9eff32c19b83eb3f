import { screen } from '@testing-library/react-native';
import { cloneDeep, noop } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

import { catalog } from '../../src/content/catalog';
import { parseCatalog } from '../../src/content/parse-catalog';
import { selectActiveSet } from '../../src/store/selectors/practice';
import * as contentFile from '../fixtures/content-file';
import { answerQuestions, loadCurrentQuestion } from '../fixtures/practice-actions';
import { TEMPLATE_LOADERS } from '../fixtures/templates';
import { pressButton, pressButtons, submitDigits } from '../user-actions';
import { openScreen } from './open-screen';

const INTACT_TEMPLATES = TEMPLATE_LOADERS.sums();

/** Reloads the catalog from the fixture file, with each value stored at its path. */
function loadCatalog(valuesByPath = {}) {
  const file = cloneDeep({ ...contentFile });
  for (const [path, value] of Object.entries(valuesByPath)) set(file, path, value);
  Object.assign(catalog, parseCatalog(file));
}

function throwTemplateError(): never {
  throw new Error('Simulated template error');
}

/** Overrides parts of each question of one template. Null removes the template. */
function damageTemplate(templateId: string, questionOverrides: object | null) {
  const templates = INTACT_TEMPLATES.flatMap((template) => {
    if (template.id !== templateId) return [template];
    if (questionOverrides === null) return [];
    const createQuestion = (params) => ({ ...template.createQuestion(params), ...questionOverrides });
    return [{ ...template, createQuestion }];
  });
  TEMPLATE_LOADERS.sums.mockImplementation(() => templates);
}

describe('a damaged template', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
  });

  afterEach(() => {
    TEMPLATE_LOADERS.sums.mockImplementation(() => INTACT_TEMPLATES);
    jest.mocked(console.warn).mockRestore();
  });

  /** Launches into question 2 of a set that was drawn before the damage to that question's template. */
  function openDamagedQuestion(questionOverrides: object | null) {
    function arrangeStore(store) {
      answerQuestions(store, [true]);
      damageTemplate(selectActiveSet(store.getState()).questions[1].templateId, questionOverrides);
    }
    return openScreen({ url: '/practice', arrangeStore });
  }

  it.each([
    ['is removed', null],
    ['throws in its hint', { buildHint: throwTemplateError }],
    ['throws in its explanation', { buildExplanation: throwTemplateError }],
    ['has an answer that cannot be entered', { answer: '-1' }],
  ])('is replaced in a set of 5 when it %s', async (_description, questionOverrides) => {
    const { store } = await openDamagedQuestion(questionOverrides);

    await submitDigits(loadCurrentQuestion(store).answer);

    expect(screen.getByRole('progressbar', { name: 'Question 2 of 5' })).toBeOnTheScreen();
    expect(store.getState().profile.coins).toBe(20);
  });

  it('is replaced after its picture fails to render', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(noop);
    await openDamagedQuestion({ picture: { shapes: [null], description: 'Corrupt' } });
    logError.mockRestore();

    await pressButtons(['Go Home', /^Topic sums/, /^Continue/]);

    expect(screen.getByRole('progressbar', { name: 'Question 2 of 5' })).toBeOnTheScreen();
  });

  it('is reported on Topic when its whole module throws', async () => {
    TEMPLATE_LOADERS.sums.mockImplementation(throwTemplateError);
    await openScreen({ url: '/topic/sums' });

    await pressButton(/^Practise/);

    expect(screen.getByRole('alert')).toHaveTextContent('This part could not load');
  });
});

describe('a damaged content record', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
  });

  afterEach(() => {
    loadCatalog();
    jest.mocked(console.warn).mockRestore();
  });

  it('removes only its topic from Home', async () => {
    loadCatalog({ 'topics.0': null });

    await openScreen({ url: '/' });

    expect(screen.getAllByRole('button', { name: /^Topic/ })).toHaveLength(2);
  });

  it('keeps the attempts of its topic in the totals', async () => {
    function arrangeStore(store) {
      answerQuestions(store, [true, false]);
      loadCatalog({ 'topics.0.title': null });
    }

    await openScreen({ url: '/parent', arrangeStore });

    expect(screen.getByLabelText('Questions answered: 2')).toBeOnTheScreen();
  });

  it('moves "Up next" past the topics of its unit', async () => {
    loadCatalog({ 'units.1': { id: 'damaged' }, 'topics.0.unitId': 'damaged' });
    const { getPathname } = await openScreen({ url: '/' });

    await pressButton('Start');

    expect(getPathname()).toBe('/topic/words');
  });

  it('reports its lesson on Topic, beside "Practise"', async () => {
    loadCatalog({ 'lessons.0.durationSec': 'corrupt' });

    await openScreen({ url: '/topic/sums' });

    expect(screen.getByRole('alert')).toHaveTextContent('This part could not load');
    expect(screen.getByRole('button', { name: /^Practise/ })).toBeOnTheScreen();
  });

  it('removes only its template from the topic', async () => {
    loadCatalog({ 'templates.0.kind': 'corrupt' });

    await openScreen({ url: '/topic/sums' });

    expect(screen.getByRole('button', { name: 'Practise, 5 to master' })).toBeOnTheScreen();
  });

  it.each(['cost', 'artAsset'])('removes only its certificate for a corrupt %s', async (field) => {
    loadCatalog({ [`certificates.0.${field}`]: 'corrupt' });

    await openScreen({ url: '/certificates' });

    expect(screen.getAllByRole('button', { name: /^Need \d+ more coins/ })).toHaveLength(5);
  });
});
