import type { Template } from '../../../domain/template';
import { countingClues } from './counting-clues';
import { exactTwin } from './exact-twin';
import { growingDots } from './growing-dots';
import { missingCell } from './missing-cell';
import { nextHop } from './next-hop';
import { oddOneOut } from './odd-one-out';
import { sameChange } from './same-change';
import { twoHoppers } from './two-hoppers';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  oddOneOut,
  exactTwin,
  countingClues,
  sameChange,
  nextHop,
  missingCell,
  growingDots,
  twoHoppers,
];
