import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
export const TOPIC_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/content/topics');
/** Generated files that git ignores. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output');
