import { buildSvg, drawGroup } from './svg';

export const MEDAL_SIZE = { width: 170, height: 170 } as const;

/** `elements` are centred on (0, 0). */
export function buildMedalSvg(elements: readonly string[]): string {
  return buildSvg(MEDAL_SIZE, [drawGroup({ x: MEDAL_SIZE.width / 2, y: MEDAL_SIZE.height / 2 }, elements)]);
}
