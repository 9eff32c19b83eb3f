import { memoize, range } from 'es-toolkit';

import { createGroup, createLabel, createPath, createRect, TONES, WHITE } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

/** The parts are drawn for these sizes and scaled as a group. */
const ACORN_DRAWING_SIZE = 25;
const SACK_DRAWING_SIZE = 46;
/** Relative to the tip of an acorn. */
const NUT_DATA = 'c-6 -2 -9.5 -7 -9.5 -17h19c0 10 -3.5 15 -9.5 17z';
const CAP_DATA = 'm-11.5 -15c0 -7 5 -10 10 -10l0.5 -4h3l-0.5 4c5 0 10 3 10 10z';
const SACK_DATA = 'M-8 -36L-13 -45Q0 -41 13 -45L8 -36C24 -28 29 0 14 0H-14C-29 0 -24 -28 -8 -36Z';
const STITCH_DATA = 'M-5.5 -11l4 -1M9.5 -14l4 -1M2 -21.5l1 4M5 -8.5l1 4';
const ORIGIN = { x: 0, y: 0 };

const ACORN_STYLES = {
  plain: { nut: { fill: '#C9853F' }, cap: { fill: '#6E4327' } },
  gift: { nut: { fill: TONES.yellow.bright, stroke: '#D99400', strokeWidth: 1 }, cap: { fill: '#C77700' } },
  vacant: {
    nut: { fill: WHITE, stroke: TONES.grey.bright, strokeWidth: 1.5 },
    cap: { fill: TONES.grey.bright },
  },
};

export type AcornProps = ShapeProps & {
  size: number;
  /** 'gift' is golden. 'vacant' marks the position that an acorn has left. Default 'plain'. */
  variant?: keyof typeof ACORN_STYLES;
  /** Number of acorns on top of each other. Default 1. */
  stackHeight?: number;
};

const getAcornParts = memoize(
  ({ variant, stackHeight }: Required<Pick<AcornProps, 'variant' | 'stackHeight'>>): Shape[] => {
    const tips = range(stackHeight).map((level) => `M0 ${-level * ACORN_DRAWING_SIZE}`);
    const { nut, cap } = ACORN_STYLES[variant];
    return [
      createPath({ id: 'nut', data: tips.map((tip) => tip + NUT_DATA).join(''), ...nut }),
      createPath({ id: 'cap', data: tips.map((tip) => tip + CAP_DATA).join(''), ...cap }),
    ];
  },
  { getCacheKey: ({ variant, stackHeight }) => `${variant}-${stackHeight}` },
);

/** An acorn with its tip at (x, y). It is `size` wide and 1.2 times as tall. */
export function buildAcorn({ size, variant = 'plain', stackHeight = 1, ...props }: AcornProps): Shape {
  const scale = size / ACORN_DRAWING_SIZE;
  const children = getAcornParts({ variant, stackHeight });
  return createGroup({ ...props, scaleX: scale, scaleY: scale, origin: ORIGIN, children });
}

/** A sack with its base at (x, y), about `size` wide and tall. An empty label is drawn as a patch. */
export function buildSack(props: ShapeProps & { label: string | number; tone: Tone; size: number }): Shape {
  const scale = props.size / SACK_DRAWING_SIZE;
  const { main: color, bright } = TONES[props.tone];
  const patchStyle = { width: 15, height: 13, radius: 3, rotation: -12, fill: bright };
  const children = [
    createPath({ id: 'cloth', data: SACK_DATA, fill: '#FFF3D6', stroke: '#C99B55', strokeWidth: 2 }),
    createRect({ id: 'cord', y: -36, width: 21, height: 5, radius: 2.5, fill: color }),
    ...(props.label === ''
      ? [
          createRect({ id: 'patch', x: 4, y: -13, ...patchStyle }),
          createPath({ id: 'stitches', data: STITCH_DATA, stroke: color, strokeWidth: 1.2 }),
        ]
      : [createLabel({ id: 'label', text: props.label, y: -15, color })]),
  ];
  return createGroup({ ...props, scaleX: scale, scaleY: scale, origin: ORIGIN, children });
}
