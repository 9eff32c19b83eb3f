import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ASSETS_DIRECTORY } from '../paths';
import { generateArtIndex, listArtImages } from './art-images';

it('matches the committed images, which `npm run art:build` writes', () => {
  const committedIndex = readFileSync(path.join(ASSETS_DIRECTORY, 'art-images.ts'), 'utf8');

  expect(committedIndex).toBe(generateArtIndex(listArtImages()));
});
