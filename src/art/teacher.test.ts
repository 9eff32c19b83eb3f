import { listUnportableElementNames, measurePaintedBounds } from '../../test/svg-pixels';
import { buildTeacherLayers, buildTeacherSvg, TEACHER_SIZE } from './teacher';

const POSES = ['idle', 'talk', 'think', 'cheer', 'wave'] as const;

describe.each(POSES)('buildTeacherSvg with pose %s', (pose) => {
  it('leaves a margin inside TEACHER_SIZE', async () => {
    const { left, top, right, bottom } = await measurePaintedBounds(buildTeacherSvg({ pose }));
    const margins = [left, top, TEACHER_SIZE.width - 1 - right, TEACHER_SIZE.height - 1 - bottom];
    expect(Math.min(...margins)).toBeGreaterThan(0);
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
