import { buildVerdict } from '../../../diagrams/marks';
import { createLabel, createRect, TONES, type Shape } from '../../../scene';
import { buildBall, countBalls, listBallColors, type BallGroup } from './balls';

const ROW_PITCH = 80;
const PANEL_SIZE = { width: 316, height: 74, radius: 16 };
const HEADING_STYLE = { x: -146, align: 'left', fontSize: 17 } as const;
const BALL_ROW = { left: -147, width: 260 };
const MAX_BALL_PITCH = 42;
/** The pitch at which balls have scale 1. */
const UNIT_PITCH = 26;

interface CaseRow {
  heading: string;
  picks: readonly BallGroup[];
  reachesGoal: boolean;
}

/** One panel per way to pick up to 10 balls, with a tick or a cross. */
export function buildCaseRows(rows: readonly CaseRow[]): Shape[] {
  return rows.flatMap(({ heading, picks, reachesGoal }, rowIndex) => {
    const id = `row-${rowIndex}`;
    const y = rowIndex * ROW_PITCH - 30;
    const { main, tint } = TONES[reachesGoal ? 'green' : 'grey'];
    const pitch = Math.min(MAX_BALL_PITCH, BALL_ROW.width / countBalls(picks));
    const ballPose = { y: y + 12, scaleX: pitch / UNIT_PITCH, scaleY: pitch / UNIT_PITCH };
    return [
      createRect({ id, y, ...PANEL_SIZE, fill: tint, entrance: 'fade' }),
      createLabel({ id: `${id}-heading`, text: heading, y: y - 22, color: main, ...HEADING_STYLE }),
      ...listBallColors(picks).map((color, index) =>
        buildBall(color, {
          id: `${id}-ball-${index}`,
          x: BALL_ROW.left + (index + 0.5) * pitch,
          ...ballPose,
        }),
      ),
      buildVerdict({ id: `${id}-verdict`, isCorrect: reachesGoal, x: 135, y, sequenceIndex: rowIndex + 1 }),
    ];
  });
}
