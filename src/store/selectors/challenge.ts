import type { RootState } from '../root-reducer';

/** Undefined until a challenge of the unit has been completed. */
export function selectBestChallengeScore(state: RootState, unitId: string): number | undefined {
  return state.history.bestChallengeScores[unitId];
}
