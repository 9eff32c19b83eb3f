import { readFileSync } from 'node:fs';

import { union } from 'es-toolkit';

import { UsageError } from '../run-command';

const MAX_SUGGESTION_COUNT = 12;

/** The `icons` record of an Iconify package. */
type Collection = Record<string, { body: string }>;

export interface NamedDrawing {
  name: string;
  /** SVG markup without the root element. */
  body: string;
}

function getDrawing(collection: Collection, name: string): NamedDrawing {
  const drawing = collection[name];
  if (drawing) return { name, body: drawing.body };
  const similarNames = Object.keys(collection).filter((candidate) => candidate.includes(name));
  const suggestions = similarNames.slice(0, MAX_SUGGESTION_COUNT).join(', ') || 'none';
  throw new UsageError(`Unknown name "${name}". Similar names: ${suggestions}`);
}

/** Returns the drawings of newNames and of the keys of the JSON file at indexPath, sorted by name. */
export function selectDrawings(
  collection: Collection,
  indexPath: string,
  newNames: string[],
): NamedDrawing[] {
  if (newNames.length === 0) throw new UsageError('Expected at least one name');
  const existingNames = Object.keys(JSON.parse(readFileSync(indexPath, 'utf8')) as object);
  return union(existingNames, newNames)
    .sort()
    .map((name) => getDrawing(collection, name));
}
