import { measureMinMargin } from '../../test/svg-pixels';
import { buildCroppedSvg } from './svg';
import {
  buildTeacherLayers,
  buildTeacherSvg,
  drawUntiltedLayer,
  TEACHER_LAYER_BOUNDS,
  TEACHER_LAYER_IDS,
  TEACHER_MOUTHS,
  TEACHER_POSES,
} from './teacher';

describe.each(TEACHER_POSES)('buildTeacherSvg with pose %s', (pose) => {
  it('leaves a margin inside TEACHER_SIZE', async () => {
    expect(await measureMinMargin(buildTeacherSvg({ pose }))).toBeGreaterThan(0);
  });
});

it.each(TEACHER_LAYER_IDS)('TEACHER_LAYER_BOUNDS contains every variant of the %s layer', async (layerId) => {
  const variants = TEACHER_POSES.flatMap((pose) => [
    drawUntiltedLayer(layerId, { pose, isBlinking: true }),
    ...TEACHER_MOUTHS.map((mouth) => drawUntiltedLayer(layerId, { pose, mouth })),
  ]);

  expect(await measureMinMargin(buildCroppedSvg(TEACHER_LAYER_BOUNDS[layerId], variants))).toBeGreaterThan(0);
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
