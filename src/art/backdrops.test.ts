import { getContrastRatio } from '../../test/contrast-ratio';
import { listRowColors, measurePaintedBounds } from '../../test/svg-pixels';
import { TEACHER_BOUNDS } from '../scene/lesson-frame';
import { INK, WHITE } from '../scene/palette';
import { BACKDROP_IDS } from './backdrop-ids';
import { buildBackdrop } from './backdrops';

describe.each(BACKDROP_IDS)('buildBackdrop(%s)', (backdropId) => {
  const { scenerySvg, foregroundSvg, skyColor, groundColor, accentColor, isDark } = buildBackdrop(backdropId);

  it('fills the top 12 rows with skyColor', async () => {
    expect(await listRowColors(scenerySvg, 0, 12)).toEqual([skyColor]);
  });

  it('fills the rows from 300 down with groundColor', async () => {
    expect(await listRowColors(scenerySvg, 300, 480)).toEqual([groundColor]);
  });

  it('draws the foreground right of TEACHER_BOUNDS in rows 425 to 470', async () => {
    const bounds = await measurePaintedBounds(foregroundSvg);
    expect(bounds.left).toBeGreaterThan(TEACHER_BOUNDS.right);
    expect(bounds.top).toBeGreaterThanOrEqual(425);
    expect(bounds.bottom).toBeLessThanOrEqual(470);
  });

  it('has an accentColor with a contrast of 4.5 against white', () => {
    expect(getContrastRatio(accentColor, WHITE)).toBeGreaterThanOrEqual(4.5);
  });

  it('sets isDark so that text has a contrast of 4.5 against skyColor', () => {
    expect(getContrastRatio(isDark ? WHITE : INK, skyColor)).toBeGreaterThanOrEqual(4.5);
  });
});
