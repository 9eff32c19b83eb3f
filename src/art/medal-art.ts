import { range } from 'es-toolkit';

import { getPointOnCircle } from '../scene/geometry';
import { TONES, WHITE } from '../scene/palette';
import { GOLD } from './certificates/ornaments';
import { drawMapleLeaf } from './maple-leaf';
import { buildMedalSvg } from './medal-svg';
import {
  traceCircle,
  traceRect,
  traceRepeated,
  traceScallopedCircle,
  traceSparkle,
  traceStar,
} from './path-data';
import { drawGroup, drawMirroredPair, drawPath, drawRoundedPath, drawStroke } from './svg';

/** 'trophy' represents a challenge without a medal. */
export const AWARDS = ['bronze', 'silver', 'gold', 'trophy'] as const;
export type Award = (typeof AWARDS)[number];
export type Medal = Exclude<Award, 'trophy'>;

type Metal = Record<'light' | 'main' | 'shade' | 'dark', string>;

const BRONZE_METAL: Metal = { light: '#FFD2A6', main: '#E39455', shade: '#BF6C2E', dark: '#8F4A1A' };
const SILVER_METAL: Metal = { light: '#F7F9FF', main: '#CBD3E6', shade: '#97A3C2', dark: '#6C789C' };
const GOLD_METAL: Metal = { ...GOLD, dark: '#B87700' };
const DISC_CENTER = { x: 0, y: 22 };

function drawRibbon(color: string, shadeColor: string, metal: Metal): string {
  const strap = 'M-54-80h34L17-30h-34z';
  const stripe = 'M-42.5-81.5h9L4.5-30h-9z';
  return [
    drawGroup({ x: 0, y: 0, isMirrored: true }, [
      drawRoundedPath(shadeColor, 1.5, strap),
      drawPath(WHITE, stripe, 0.65),
    ]),
    drawRoundedPath(color, 1.5, strap),
    drawPath(WHITE, stripe),
    drawPath(metal.dark, traceRect(-25, -42, 50, 14, 5)),
    drawPath(metal.main, traceRect(-25, -44, 50, 11, 5)),
    drawStroke(metal.light, 2.5, 'M-18-39.5h14'),
  ].join('');
}

/** `outline` and `emblem` are centred on (0, 0). */
function drawDisc(metal: Metal, outline: string, emblem: string[]): string {
  return drawGroup(DISC_CENTER, [
    drawGroup({ x: 0, y: 4 }, [drawRoundedPath(metal.dark, 1.5, outline)]),
    drawRoundedPath(metal.main, 1.5, outline),
    drawPath(metal.light, traceCircle(0, 1, 44)),
    drawPath(metal.dark, traceCircle(0, -0.5, 42.5)),
    drawPath(metal.shade, traceCircle(0, 1, 41)),
    drawStroke(WHITE, 3, 'M-45-17A48 48 0 0 1-20-43.5', 0.75),
    ...emblem,
  ]);
}

function drawEmbossedPath(metal: Metal, pathData: string): string {
  return (
    drawGroup({ x: 0, y: 3 }, [drawRoundedPath(metal.dark, 1.5, pathData)]) +
    drawRoundedPath(metal.light, 1.5, pathData)
  );
}

function drawLaurel(metal: Metal): string {
  const leafPairs = range(6).map((index) => {
    const angleDeg = 190 + index * 19;
    return drawGroup({ ...getPointOnCircle(32.5, angleDeg), rotationDeg: angleDeg + 98 }, [
      drawPath(metal.light, 'M0 0Q-7-2-6-10Q0-7 0 0z'),
      drawPath(metal.main, 'M0 0Q7-2 6-10Q0-7 0 0z'),
    ]);
  });
  return drawMirroredPair(0, leafPairs);
}

function drawBronzeMedal(): string[] {
  const beads = traceRepeated(20, (index) => {
    const { x, y } = getPointOnCircle(35, index * 18);
    return traceCircle(x, y + 1, 1.8);
  });
  return [
    drawRibbon('#2FAE66', TONES.green.main, BRONZE_METAL),
    drawDisc(BRONZE_METAL, traceCircle(0, 0, 52), [
      drawPath(BRONZE_METAL.main, beads),
      drawMapleLeaf({ x: 0, y: 4, scale: 1.45 }, BRONZE_METAL.dark, BRONZE_METAL.dark),
      drawMapleLeaf({ x: 0, y: 1, scale: 1.45 }, BRONZE_METAL.light, BRONZE_METAL.main),
    ]),
  ];
}

function drawSilverMedal(): string[] {
  const facets = range(5).map((index) =>
    drawGroup({ x: 0, y: -3, rotationDeg: index * 72 }, [drawPath(SILVER_METAL.main, 'M0 0V-23L6.8-9.3z')]),
  );
  return [
    drawRibbon('#3D93F5', TONES.blue.main, SILVER_METAL),
    drawDisc(SILVER_METAL, traceScallopedCircle(0, 0, 46, { lobeCount: 18, lobeRadius: 8.5 }), [
      drawLaurel(SILVER_METAL),
      drawEmbossedPath(SILVER_METAL, traceStar(0, -3, 23)),
      ...facets,
    ]),
    drawPath(TONES.blue.bright, traceSparkle(-62, -24, 9) + traceSparkle(66, 58, 7)),
  ];
}

function drawGoldMedal(): string[] {
  const crownTips = traceCircle(0, -26, 3) + traceCircle(-21, -17, 2.5) + traceCircle(21, -17, 2.5);
  return [
    drawRibbon('#E8365A', '#B81E3C', GOLD_METAL),
    drawDisc(GOLD_METAL, traceStar(0, 0, 56, { pointCount: 24, innerRatio: 0.91 }), [
      drawLaurel(GOLD_METAL),
      drawEmbossedPath(GOLD_METAL, `M-16 13l-5-29l12 11L0-25l9 20l12-11l-5 29z${crownTips}`),
      drawStroke(GOLD_METAL.main, 3, 'M-14 9.5h28'),
      drawRoundedPath('#E8365A', 0.8, 'M0-7l4 5.5l-4 5.5l-4-5.5z'),
    ]),
    drawPath(
      GOLD_METAL.shade,
      traceSparkle(-64, -26, 11) +
        traceSparkle(64, -32, 8) +
        traceSparkle(69, 60, 9) +
        traceSparkle(-68, 62, 6),
    ),
  ];
}

function drawTrophy(): string[] {
  return [
    drawMirroredPair(0, [drawStroke(GOLD_METAL.shade, 9, 'M-40-52h-22q-2 38 34 44')]),
    drawPath(GOLD_METAL.shade, 'M-8 10h16q0 22 14 32h-44q14-10 14-32z'),
    drawPath(GOLD_METAL.main, 'M-44-66h88q2 80-44 86q-46-6-44-86z'),
    drawPath(GOLD_METAL.shade, 'M27-66h17q2 80-44 86q30-20 27-86z', 0.55),
    drawStroke(GOLD_METAL.light, 6, 'M-32-50q0 26 8 40'),
    drawPath(GOLD_METAL.shade, traceRect(-50, -71, 100, 13, 6)),
    drawPath(GOLD_METAL.main, traceRect(-50, -75, 100, 13, 6)),
    drawEmbossedPath({ ...GOLD_METAL, light: WHITE, dark: GOLD_METAL.shade }, traceStar(0, -27, 18)),
    drawPath(GOLD_METAL.main, traceRect(-28, 37, 56, 12, 5)),
    drawPath(TONES.purple.main, traceRect(-38, 46, 76, 28, 7)),
    drawPath('#4234B3', traceRect(-46, 68, 92, 11, 5)),
    drawPath(GOLD_METAL.light, traceRect(-17, 53, 34, 9, 3)),
    drawPath(TONES.pink.bright, traceSparkle(-60, 24, 10)),
    drawPath(TONES.blue.bright, traceSparkle(62, 16, 8)),
  ];
}

const AWARD_RENDERERS: Record<Award, () => string[]> = {
  bronze: drawBronzeMedal,
  silver: drawSilverMedal,
  gold: drawGoldMedal,
  trophy: drawTrophy,
};

export function buildAwardSvg(award: Award): string {
  return buildMedalSvg(AWARD_RENDERERS[award]());
}
