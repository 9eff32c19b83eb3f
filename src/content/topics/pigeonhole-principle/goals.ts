import { markTone } from '../../../scene';
import type { BallGroup } from './balls';

/** A bag of two colours. In the best case `favorable` is picked first, and in the worst case `unfavorable`. */
interface ColorPair {
  favorable: BallGroup;
  unfavorable: BallGroup;
}

interface Goal {
  /** Completes "She hopes to get". */
  formatText: (colors: ColorPair) => string;
  /** The largest number of picks for which the goal is possible but not certain. */
  getThreshold: (colors: ColorPair) => number;
  outcomeAboveThreshold: 'certain' | 'impossible';
  /** For a goal that names no colour, the counts decide which colour is favorable. */
  acceptsColors?: (colors: ColorPair) => boolean;
}

export const GOALS: readonly Goal[] = [
  {
    formatText: ({ favorable: { color } }) => `at least ${markTone(color, `1 ${color}`)} ball`,
    getThreshold: ({ unfavorable }) => unfavorable.count,
    outcomeAboveThreshold: 'certain',
  },
  {
    formatText: ({ favorable: { color } }) => `at least ${markTone(color, `2 ${color}`)} balls`,
    getThreshold: ({ unfavorable }) => unfavorable.count + 1,
    outcomeAboveThreshold: 'certain',
  },
  {
    formatText: () => 'both colours',
    getThreshold: ({ unfavorable }) => unfavorable.count,
    outcomeAboveThreshold: 'certain',
    acceptsColors: ({ favorable, unfavorable }) => favorable.count < unfavorable.count,
  },
  {
    formatText: ({ favorable: { color } }) => `only ${markTone(color, color)} balls`,
    getThreshold: ({ favorable }) => favorable.count,
    outcomeAboveThreshold: 'impossible',
  },
  {
    formatText: ({ unfavorable: { color } }) => `no ${markTone(color, color)} balls`,
    getThreshold: ({ favorable }) => favorable.count,
    outcomeAboveThreshold: 'impossible',
  },
  {
    formatText: () => 'only one colour',
    getThreshold: ({ favorable }) => favorable.count,
    outcomeAboveThreshold: 'impossible',
    acceptsColors: ({ favorable, unfavorable }) => favorable.count > unfavorable.count,
  },
];
