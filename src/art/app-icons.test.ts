import { listPaintedPoints } from '../../test/svg-pixels';
import { buildAdaptiveForegroundSvg, buildAdaptiveMonochromeSvg, buildAppIconSvg } from './app-icons';

const ICON_SIZE = 108;
const CENTER = ICON_SIZE / 2;
const SAFE_ZONE_RADIUS = 33;

it('builds an opaque app icon', async () => {
  const opaquePoints = await listPaintedPoints(buildAppIconSvg(), 255);
  expect(opaquePoints.length).toBe(ICON_SIZE * ICON_SIZE);
});

it.each([
  { layerName: 'foreground', svg: buildAdaptiveForegroundSvg() },
  { layerName: 'monochrome', svg: buildAdaptiveMonochromeSvg() },
])('keeps the adaptive $layerName layer inside the safe zone', async ({ svg }) => {
  const points = await listPaintedPoints(svg);
  const radii = points.map(({ x, y }) => Math.hypot(x + 0.5 - CENTER, y + 0.5 - CENTER));
  expect(Math.max(...radii)).toBeLessThanOrEqual(SAFE_ZONE_RADIUS);
});
