import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ASSETS_DIRECTORY } from '../paths';
import { generateArtIndex, listArtImages } from './art-images';

it('generateArtIndex equals the index and input hash that `npm run art:build` last wrote', () => {
  const committedIndex = readFileSync(path.join(ASSETS_DIRECTORY, 'art-images.ts'), 'utf8');

  expect(committedIndex).toBe(generateArtIndex(listArtImages()));
});
