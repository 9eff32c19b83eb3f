import { traceCircle } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, type Placement } from '../svg';

/** 88 units tall. The placement is midway between the tips of the fins. */
export function drawRocket(placement: Placement): string {
  return drawGroup(placement, [
    drawRoundedPath('#F2594F', 1, 'M-13-36Q-28-24-25 0l14-12zM13-36Q28-24 25 0L11-12z'),
    drawPath('#8794B8', 'M-8-12h16l2 7h-20z'),
    drawPath('#F7F8FF', 'M-12-11Q-26-58 0-88Q26-58 12-11z'),
    drawPath('#D5DAF2', 'M5-11Q17-56 0-88Q26-58 12-11z'),
    drawPath('#F2594F', 'M-12.5-68Q-8-79 0-88Q8-79 12.5-68q-12.5 4-25 0zM-2-30h4V-2h-4z'),
    drawPath('#5B4BE0', traceCircle(0, -49, 9.5)),
    drawPath('#9FDCFF', traceCircle(0, -49, 6.5)),
  ]);
}
