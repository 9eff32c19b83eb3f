import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ASSETS_DIRECTORY } from '../paths';
import { UsageError } from '../run-command';

const MAX_SUGGESTION_COUNT = 12;

interface DrawingCollection {
  /** The noun for one drawing in error messages. */
  kind: string;
  /** The `icons` record of an Iconify package. */
  drawings: Record<string, { body: string }>;
  /** Relative to assets/. */
  outputFileName: string;
  /** Converts SVG markup to the stored value. */
  convertBody: (body: string) => string;
}

function getDrawingBody({ kind, drawings }: DrawingCollection, name: string): string {
  const drawing = drawings[name];
  if (drawing) return drawing.body;
  const similarNames = Object.keys(drawings).filter((candidate) => candidate.includes(name));
  const suggestions = similarNames.slice(0, MAX_SUGGESTION_COUNT).join(', ') || 'none';
  throw new UsageError(`Unknown ${kind} name "${name}". Similar names: ${suggestions}`);
}

/** Adds newNames to the collection's JSON file, so that the app bundles only the drawings in use. */
export function extractDrawings(collection: DrawingCollection, newNames: string[]): void {
  if (newNames.length === 0) throw new UsageError(`Expected at least one ${collection.kind} name`);
  const outputPath = path.join(ASSETS_DIRECTORY, collection.outputFileName);
  const existingNames = Object.keys(JSON.parse(readFileSync(outputPath, 'utf8')) as object);
  const entries = [...existingNames, ...newNames]
    .sort()
    .map((name) => [name, collection.convertBody(getDrawingBody(collection, name))]);
  writeFileSync(outputPath, `${JSON.stringify(Object.fromEntries(entries), null, 1)}\n`);
}
