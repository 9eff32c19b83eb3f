import { chunk } from 'es-toolkit';

import type { Question } from '../src/domain/template';
import type { Point, Shape } from '../src/scene';

/** Lists the unsigned integers in text, in order. */
export function parseNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function listTextRuns({ drawing }: Shape): string[] {
  if (drawing.kind === 'group') return drawing.children.flatMap(listTextRuns);
  return drawing.kind === 'label' ? drawing.runs.map(({ text }) => text) : [];
}

/** Joins the text runs of a label, or of all the labels in a group, with spaces. */
export function readText(shape: Shape): string {
  return listTextRuns(shape).join(' ');
}

/** Lists the arguments of the commands in SVG path data, in order. */
export function parsePathNumbers(data: string): number[] {
  return (data.match(/-?[\d.]+/g) ?? []).map(Number);
}

/** Lists the vertices of a path whose commands take only points, without applying the shape's pose. */
export function readPathPoints({ id, drawing }: Shape): Point[] {
  if (drawing.kind !== 'path') throw new Error(`Shape "${id}" has kind "${drawing.kind}", expected "path"`);
  return chunk(parsePathNumbers(drawing.data), 2).map(([x, y]) => ({ x, y }));
}

export function listChoiceIdsByLabel({ choices }: Question, predicate: (label: string) => boolean): string[] {
  return (choices ?? []).filter(({ label }) => predicate(label)).map(({ id }) => id);
}
