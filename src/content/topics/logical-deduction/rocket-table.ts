import type { CharacterName } from '../../../diagrams/character';
import type { Cell } from '../../../diagrams/grid';
import type { LogicTable } from '../../../diagrams/logic-table';
import { createCircle, createGroup, createPath, stackHorizontally, TONES, WHITE } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';
import { buildHeads, buildSnacks } from './cast';

export const PILOT_NAMES: CharacterName[] = ['Cat', 'Dog', 'Pig'];
export const ROCKET_COLORS: Tone[] = ['red', 'blue', 'yellow'];
export const CARGO_SNACKS: SpriteName[] = ['carrot', 'cookie', 'pear'];

function buildRocket(tone: Tone): Shape {
  const { main, bright } = TONES[tone];
  const children = [
    createPath({ id: 'fins', data: 'M0 -6L14 9V17L0 10L-14 17V9Z', fill: main }),
    createPath({
      id: 'body',
      data: 'M0 -19Q15 -6 7 13H-7Q-15 -6 0 -19Z',
      fill: bright,
      stroke: main,
      strokeWidth: 1.5,
    }),
    createCircle({ id: 'window', y: -4, radius: 4, fill: WHITE, stroke: main, strokeWidth: 1.5 }),
  ];
  return createGroup({ id: `rocket-${tone}`, children });
}

/** Pilots against a block of rockets and a block of snacks. */
export function createRocketTable(): LogicTable {
  const columnHeadings = [...ROCKET_COLORS.map(buildRocket), ...buildSnacks(CARGO_SNACKS, 37)];
  return { rowHeadings: buildHeads(PILOT_NAMES, 40), columnHeadings, cellSize: 44 };
}

/** The two drawings overlap, so that four choices fit one row of a small screen. */
export function buildRocketWithSnack(color: Tone, snack: SpriteName): Shape[] {
  return stackHorizontally([[buildRocket(color)], buildSnacks([snack], 26)], -4);
}

export function getRocketCell(name: CharacterName, color: Tone): Cell {
  return { row: PILOT_NAMES.indexOf(name), column: ROCKET_COLORS.indexOf(color) };
}

export function getSnackCell(name: CharacterName, snack: SpriteName): Cell {
  return { row: PILOT_NAMES.indexOf(name), column: ROCKET_COLORS.length + CARGO_SNACKS.indexOf(snack) };
}
