import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

/** Returns null when the file does not exist. */
export function readJsonFile<Contents>(filePath: string): Contents | null {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Contents) : null;
}

export function writeJsonFile(filePath: string, contents: unknown): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(contents, null, 1)}\n`);
}
