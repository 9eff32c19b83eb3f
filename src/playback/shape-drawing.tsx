import { memoize } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { G, parse, Path, Text as SvgText, type PathProps } from 'react-native-svg';

import { FONTS } from '../components/theme';
import {
  getDashPattern,
  getHeight,
  getPoseMatrix,
  getSpriteSvg,
  getWidth,
  SPRITE_VIEW_BOX_SIZE,
} from '../scene';
import type { Bounds, Matrix, PathDrawing, Shape, SpriteName } from '../scene';

const parseSprite = memoize((name: SpriteName) => parse(getSpriteSvg(name))?.children);

export function getPathProps({ data, fill, stroke, strokeWidth = 0, isDashed }: PathDrawing): PathProps {
  return {
    d: data,
    fill: fill ?? 'none',
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: isDashed ? getDashPattern(strokeWidth) : undefined,
  };
}

function getSpriteMatrix(bounds: Bounds): Matrix {
  const scaleX = getWidth(bounds) / SPRITE_VIEW_BOX_SIZE;
  const scaleY = getHeight(bounds) / SPRITE_VIEW_BOX_SIZE;
  return [scaleX, 0, 0, scaleY, bounds.left, bounds.top];
}

/**
 * Each SVG element is a native view, so `transform` is set on the drawing's own element. It is a matrix, because
 * react-native-svg runs a parser for each transform string.
 */
function renderDrawing(shape: Shape, transform?: Matrix): ReactElement | ReactElement[] {
  const { id, drawing } = shape;
  switch (drawing.kind) {
    case 'path':
      return <Path key={id} {...getPathProps(drawing)} transform={transform} />;
    case 'label':
      return drawing.runs.map(({ text, x, y, color }, runIndex) => (
        <SvgText
          key={`${id}/${runIndex}`}
          x={x}
          y={y}
          fill={color}
          fontFamily={FONTS.extraBold}
          fontSize={drawing.fontSize}
          transform={transform}
        >
          {text}
        </SvgText>
      ));
    case 'sprite':
      return (
        <G key={id} transform={transform}>
          <G transform={getSpriteMatrix(shape.localBounds)}>{parseSprite(drawing.name)}</G>
        </G>
      );
    case 'group':
      return (
        <G key={id} transform={transform}>
          <PosedShapes shapes={drawing.children} />
        </G>
      );
  }
}

function renderPosedShape(shape: Shape): ReactElement | ReactElement[] {
  const drawing = renderDrawing(shape, getPoseMatrix(shape));
  // On Android, the opacity of a path applies to its fill and its stroke separately, and their overlap shows.
  return shape.opacity === 1 ? (
    drawing
  ) : (
    <G key={shape.id} opacity={shape.opacity}>
      {drawing}
    </G>
  );
}

/** Renders shape.drawing in its own coordinates, without the shape's pose. */
export function ShapeDrawing({ shape }: { shape: Shape }): ReactNode {
  return renderDrawing(shape);
}

export function PosedShapes({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  return shapes.flatMap(renderPosedShape);
}
