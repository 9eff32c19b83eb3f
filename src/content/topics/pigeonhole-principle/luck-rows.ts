import { buildVerdict } from '../../../diagrams/marks';
import { createLabel, createRect, TONES, type Shape } from '../../../scene';
import { listBallColors } from './bag-scene';
import { buildBall, type BallGroup } from './balls';

const ROW_PITCH = 76;

interface LuckRow {
  heading: string;
  picks: readonly BallGroup[];
  reachesGoal: boolean;
}

/** One panel per way to pick up to 10 balls, with a tick or a cross. */
export function buildLuckRows(rows: readonly LuckRow[]): Shape[] {
  return rows.flatMap(({ heading, picks, reachesGoal }, rowIndex) => {
    const id = `row-${rowIndex}`;
    const y = rowIndex * ROW_PITCH - 30;
    const { main, tint } = TONES[reachesGoal ? 'green' : 'grey'];
    return [
      createRect({ id, y, width: 316, height: 68, radius: 16, fill: tint, entrance: 'fade' }),
      createLabel({
        id: `${id}-heading`,
        text: heading,
        x: -146,
        y: y - 18,
        align: 'left',
        fontSize: 17,
        color: main,
      }),
      ...listBallColors(picks).map((color, index) =>
        buildBall(color, { id: `${id}-ball-${index}`, x: -134 + index * 26, y: y + 12 }),
      ),
      buildVerdict({ id: `${id}-verdict`, isCorrect: reachesGoal, x: 135, y, sequenceIndex: rowIndex + 1 }),
    ];
  });
}
