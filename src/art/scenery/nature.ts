import { WHITE } from '../../scene/palette';
import { traceCircle, traceEllipse, traceRect, traceScallopedCircle } from '../path-data';
import { drawGroup, drawPath, drawStroke, type Placement } from '../svg';

/** Fills the area under skyline, an open path that runs from x = 0 to x = 360. */
export function drawTerrain(color: string, skyline: string): string {
  return drawPath(color, `${skyline}V304H0z`);
}

/** (x, y) is the middle of the cloud's flat base. */
export function traceCloud(x: number, y: number, scale: number): string {
  return (
    traceRect(x - 32 * scale, y - 16 * scale, 64 * scale, 16 * scale, 8 * scale) +
    traceCircle(x - 7 * scale, y - 18 * scale, 14 * scale) +
    traceCircle(x + 12 * scale, y - 15 * scale, 10 * scale)
  );
}

export function traceGrassTuft(x: number, y: number): string {
  return `M${x - 4} ${y}q0-5-4-9q6 1 7 6q0-7 2-10q3 5 2 10q2-4 7-5q-4 4-4 8z`;
}

/** An open path, to be stroked. */
export function traceBird(x: number, y: number): string {
  return `M${x - 7} ${y - 2}q4-3 7 2q3-5 7-2`;
}

/** (x, y) is the middle of the lowest tier's base. */
export function tracePine(x: number, y: number, height: number): string {
  const unit = height / 10;
  const rightSide = `l${2 * unit} ${3.5 * unit}h${-unit}l${1.8 * unit} ${3 * unit}h${-unit}l${1.8 * unit} ${3.5 * unit}`;
  const leftSide = `l${1.8 * unit} ${-3.5 * unit}h${-unit}l${1.8 * unit} ${-3 * unit}h${-unit}`;
  return `M${x} ${y - height}${rightSide}h${-7.2 * unit}${leftSide}z`;
}

/** The placement is the base of the stem. */
export function drawFlower(placement: Placement, petalColor: string): string {
  return drawGroup(placement, [
    drawPath('#3E9E52', 'M-1 0v-16h2v10q2-6 8-6q-1 8-8 9v3z'),
    drawPath(petalColor, traceScallopedCircle(0, -20, 5, { lobeCount: 6, lobeRadius: 3 })),
    drawPath('#FFB81F', traceCircle(0, -20, 3)),
  ]);
}

/** The placement is the base of the stalk. */
export function drawMushroom(placement: Placement, capColor: string): string {
  return drawGroup(placement, [
    drawPath('#FFF1DA', 'M-3-11h6l2 8q0 3-5 3t-5-3z'),
    drawPath(capColor, 'M-12-11q1-12 12-12t12 12q0 2-12 2t-12-2z'),
    drawPath(WHITE, traceCircle(-6, -14, 2) + traceCircle(1, -18.5, 2.2) + traceCircle(6.5, -13.5, 1.6)),
  ]);
}

export function drawButterfly(placement: Placement, wingColor: string): string {
  const wings =
    traceEllipse(-4.5, -3, 4.5, 5) +
    traceEllipse(4.5, -3, 4.5, 5) +
    traceCircle(-3.5, 4, 3.2) +
    traceCircle(3.5, 4, 3.2);
  return drawGroup(placement, [drawPath(wingColor, wings), drawStroke('#5A3530', 1.8, 'M0-5V6')]);
}
