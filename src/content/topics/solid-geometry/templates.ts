import type { Template } from '../../../domain/template';
import { countSolidParts } from './count-solid-parts';
import { countStackCubes } from './count-stack-cubes';
import { fillTheBox } from './fill-the-box';
import { hiddenDiceDots } from './hidden-dice-dots';
import { oppositeFaceOnNet } from './opposite-face-on-net';
import { paintedCubes } from './painted-cubes';
import { squaresFromMap } from './squares-from-map';
import { viewOfStack } from './view-of-stack';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  countSolidParts,
  countStackCubes,
  fillTheBox,
  viewOfStack,
  squaresFromMap,
  hiddenDiceDots,
  oppositeFaceOnNet,
  paintedCubes,
];
