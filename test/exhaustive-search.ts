import { range } from 'es-toolkit';

type State = number[];

/** Breadth-first search. Returns Infinity when no reachable state satisfies isGoal. */
export function countFewestMoves(
  startState: State,
  listNextStates: (state: State) => State[],
  isGoal: (state: State) => boolean,
): number {
  const visitedKeys = new Set([String(startState)]);
  const queue = [{ state: startState, moveCount: 0 }];
  for (const { state, moveCount } of queue) {
    if (isGoal(state)) return moveCount;
    for (const nextState of listNextStates(state)) {
      if (!visitedKeys.has(String(nextState))) queue.push({ state: nextState, moveCount: moveCount + 1 });
      visitedKeys.add(String(nextState));
    }
  }
  return Infinity;
}

/** Lists every ordered split of total into partCount integers of at least minPart. */
export function listOrderedSplits(total: number, partCount: number, minPart = 0): number[][] {
  if (partCount === 1) return total >= minPart ? [[total]] : [];
  return range(minPart, total + 1).flatMap((part) =>
    listOrderedSplits(total - part, partCount - 1, minPart).map((parts) => [part, ...parts]),
  );
}
