import type { Template } from '../../../domain/template';
import { cancelFruits } from './cancel-fruits';
import { emptyJar } from './empty-jar';
import { equalBaskets } from './equal-baskets';
import { heaviestFruit } from './heaviest-fruit';
import { missingWeight } from './missing-weight';
import { mixedPan } from './mixed-pan';
import { swapChain } from './swap-chain';
import { threeWeights } from './three-weights';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  missingWeight,
  heaviestFruit,
  equalBaskets,
  cancelFruits,
  swapChain,
  mixedPan,
  emptyJar,
  threeWeights,
];
