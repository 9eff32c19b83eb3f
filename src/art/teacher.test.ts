import { listUnportableElementNames } from '../../test/svg-elements';
import { measureMinMargin } from '../../test/svg-pixels';
import { buildTeacherLayers, buildTeacherSvg, TEACHER_POSES } from './teacher';

describe.each(TEACHER_POSES)('buildTeacherSvg with pose %s', (pose) => {
  it('leaves a margin inside TEACHER_SIZE', async () => {
    expect(await measureMinMargin(buildTeacherSvg({ pose }))).toBeGreaterThan(0);
  });

  it('uses only portable elements', () => {
    expect(listUnportableElementNames(buildTeacherSvg({ pose }))).toEqual([]);
  });
});

describe('buildTeacherLayers', () => {
  it.each([
    { options: { isBlinking: true }, expectedLayerId: 'eyes' },
    { options: { mouth: 'round' }, expectedLayerId: 'mouth' },
  ] as const)('changes only the $expectedLayerId layer for $options', ({ options, expectedLayerId }) => {
    const defaultLayers = buildTeacherLayers({ pose: 'talk' });
    const layers = buildTeacherLayers({ pose: 'talk', ...options });
    const changedLayers = layers.filter(({ svg }, index) => svg !== defaultLayers[index].svg);
    expect(changedLayers.map(({ id }) => id)).toEqual([expectedLayerId]);
  });
});
