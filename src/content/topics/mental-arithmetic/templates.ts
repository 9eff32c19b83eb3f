import type { Template } from '../../../domain/template';
import { alternatingChain } from './alternating-chain';
import { cancelTerms } from './cancel-terms';
import { hiddenPairs } from './hidden-pairs';
import { nearRoundNumber } from './near-round-number';
import { partnerToHundred } from './partner-to-hundred';
import { subtractPair } from './subtract-pair';
import { sumNearBase } from './sum-near-base';
import { sumOfRun } from './sum-of-run';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  partnerToHundred,
  hiddenPairs,
  nearRoundNumber,
  subtractPair,
  cancelTerms,
  sumNearBase,
  alternatingChain,
  sumOfRun,
];
