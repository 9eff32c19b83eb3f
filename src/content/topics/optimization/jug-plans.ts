export const MAX_MOVE_COUNT = 7;

export type JugName = 'small' | 'big';

/** Litres in each jug. */
export type Volumes = Record<JugName, number>;

export interface JugMove {
  action: 'fill' | 'pour' | 'empty';
  jug: JugName;
  volumesBefore: Volumes;
  volumesAfter: Volumes;
}

export const EMPTY_VOLUMES: Volumes = { small: 0, big: 0 };

export function getOtherJug(jug: JugName): JugName {
  return jug === 'small' ? 'big' : 'small';
}

function getNextMove(capacities: Volumes, source: JugName, volumesBefore: Volumes): JugMove {
  const destination = getOtherJug(source);
  if (volumesBefore[source] === 0) {
    return {
      action: 'fill',
      jug: source,
      volumesBefore,
      volumesAfter: { ...volumesBefore, [source]: capacities[source] },
    };
  }
  const pouredVolume = Math.min(volumesBefore[source], capacities[destination] - volumesBefore[destination]);
  if (pouredVolume === 0) {
    return {
      action: 'empty',
      jug: destination,
      volumesBefore,
      volumesAfter: { ...volumesBefore, [destination]: 0 },
    };
  }
  const volumesAfter = { ...volumesBefore };
  volumesAfter[source] -= pouredVolume;
  volumesAfter[destination] += pouredVolume;
  return { action: 'pour', jug: source, volumesBefore, volumesAfter };
}

/**
 * Lists the moves that pass water from `source` through the other jug, until one jug holds targetVolume or, for a
 * target above capacities.big, both do together. Stops after MAX_MOVE_COUNT + 1 moves.
 */
export function listJugMoves(capacities: Volumes, source: JugName, targetVolume: number): JugMove[] {
  function isTargetReached({ small, big }: Volumes): boolean {
    return targetVolume > capacities.big ? small + big === targetVolume : [small, big].includes(targetVolume);
  }
  const moves: JugMove[] = [];
  let volumes = EMPTY_VOLUMES;
  while (!isTargetReached(volumes) && moves.length <= MAX_MOVE_COUNT) {
    const move = getNextMove(capacities, source, volumes);
    moves.push(move);
    volumes = move.volumesAfter;
  }
  return moves;
}
