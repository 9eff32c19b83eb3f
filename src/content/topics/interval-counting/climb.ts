import { clamp, range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildFloorLine, type FloorLine, type FloorLineStyle } from '../../../diagrams/floor-line';
import { getItem } from '../../../domain/lists';
import {
  dimShapes,
  getBounds,
  getShape,
  translateShapes,
  type Shape,
  type Step,
  type Tone,
} from '../../../scene';

const QUESTION_FLOOR_HEIGHT = 24;
const MIN_QUESTION_WALL_HEIGHT = 144;
const MAX_QUESTION_WALL_HEIGHT = 172;
const SOLUTION_WALL_HEIGHT = 220;
const MAX_FLOOR_HEIGHT = 40;
const MAX_NUMBER_FONT_SIZE = 20;
const MIN_CLIMBER_SIZE = 28;
const MAX_CLIMBER_SIZE = 36;
const BUILDING_X = -80;
const NOTE_X = 90;
const FIRST_NOTE_OFFSET = 44;
const NOTE_PITCH = 62;

export interface Climb {
  floorLine: FloorLine;
  name: CharacterName;
  startFloor: number;
}

export interface SideNote {
  text: string;
  tone: Tone;
}

function buildNumberedFloorLine(floorCount: number, floorHeight: number, style: FloorLineStyle): FloorLine {
  const numberFontSize = Math.min(MAX_NUMBER_FONT_SIZE, Math.floor(floorHeight) - 1);
  return buildFloorLine({ ...style, floorCount, floorHeight, numberFontSize });
}

export function buildQuestionFloorLine(floorCount: number, style: FloorLineStyle = {}): FloorLine {
  const wallHeight = clamp(
    floorCount * QUESTION_FLOOR_HEIGHT,
    MIN_QUESTION_WALL_HEIGHT,
    MAX_QUESTION_WALL_HEIGHT,
  );
  return buildNumberedFloorLine(floorCount, wallHeight / floorCount, style);
}

export function buildSolutionFloorLine(floorCount: number, style: FloorLineStyle = {}): FloorLine {
  const floorHeight = Math.min(MAX_FLOOR_HEIGHT, SOLUTION_WALL_HEIGHT / floorCount);
  return buildNumberedFloorLine(floorCount, floorHeight, style);
}

export function buildClimber({ floorLine, name }: Omit<Climb, 'startFloor'>, floor: number): Shape {
  const { x, y } = getItem(floorLine.landings, floor - 1);
  const floorHeight = -getItem(floorLine.landings, 1).y;
  const size = clamp(floorHeight + 4, MIN_CLIMBER_SIZE, MAX_CLIMBER_SIZE);
  return buildCharacterHead({ id: name, name, x: x + Math.sign(x) * 10, y: y - size * 0.45, size });
}

/** The climber on `floor`, with the flights since startFloor highlighted and numbered. */
export function buildClimb(climb: Climb, floor: number): Shape[] {
  const { building, flights, buildFlightBadges } = climb.floorLine;
  const climbedFlights = flights.slice(climb.startFloor - 1, floor - 1);
  return [
    building,
    ...flights.flatMap((flight) => (climbedFlights.includes(flight) ? [flight] : dimShapes([flight]))),
    ...buildFlightBadges(climb.startFloor, floor),
    buildClimber(climb, floor),
  ];
}

/** Moves the building to the left and lists the notes beside it, from the top down. */
export function appendSideNotes(shapes: readonly Shape[], notes: readonly SideNote[]): Shape[] {
  const firstNoteY = getBounds([getShape(shapes, 'building')]).top + FIRST_NOTE_OFFSET;
  const pills = notes.map((note, index) =>
    buildPill({ id: `side-note-${index}`, ...note, x: NOTE_X, y: firstNoteY + index * NOTE_PITCH }),
  );
  return [...translateShapes(shapes, { x: BUILDING_X }), ...pills];
}

/** One frame per flight from fromFloor to toFloor. `notes` show throughout, and finalNote on arrival. */
export function animateClimb(
  climb: Climb,
  options: { fromFloor: number; toFloor: number; notes: SideNote[]; finalNote: SideNote },
): Omit<Step, 'text'> {
  const { fromFloor, toFloor, notes, finalNote } = options;
  return {
    frames: range(fromFloor, toFloor).map((floor) => appendSideNotes(buildClimb(climb, floor), notes)),
    shapes: appendSideNotes(buildClimb(climb, toFloor), [...notes, finalNote]),
  };
}
