import { memoize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { G, parse, Path, Text as SvgText, type PathProps } from 'react-native-svg';

import { FONTS } from '../components/theme';
import { getHeight, getSpriteSvg, getWidth, type PathDrawing, type Shape, type SpriteName } from '../scene';

const SPRITE_VIEW_BOX_SIZE = 32;

const parseSprite = memoize((name: SpriteName) => parse(getSpriteSvg(name))?.children);

export function getPathProps({ data, fill, stroke, strokeWidth = 0, isDashed }: PathDrawing): PathProps {
  return {
    d: data,
    fill: fill ?? 'none',
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: isDashed ? [2 * strokeWidth, 2.5 * strokeWidth] : undefined,
  };
}

/** Renders shape.drawing in its own coordinates, without the shape's pose. */
export function ShapeDrawing({ shape }: { shape: Shape }): ReactElement {
  const { drawing, localBounds } = shape;
  switch (drawing.kind) {
    case 'path':
      return <Path {...getPathProps(drawing)} />;
    case 'label':
      return (
        <>
          {drawing.runs.map(({ text, x, y, color }, runIndex) => (
            <SvgText
              key={runIndex}
              x={x}
              y={y}
              fill={color}
              fontFamily={FONTS.extraBold}
              fontSize={drawing.fontSize}
            >
              {text}
            </SvgText>
          ))}
        </>
      );
    case 'sprite': {
      const scaleX = getWidth(localBounds) / SPRITE_VIEW_BOX_SIZE;
      const scaleY = getHeight(localBounds) / SPRITE_VIEW_BOX_SIZE;
      const transform = `translate(${localBounds.left} ${localBounds.top}) scale(${scaleX} ${scaleY})`;
      return <G transform={transform}>{parseSprite(drawing.name)}</G>;
    }
    case 'group':
      return <PosedShapes shapes={drawing.children} />;
  }
}

function formatTransform({ x, y, rotation, scaleX, scaleY, origin }: Shape): string {
  return `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scaleY}) translate(${-origin.x} ${-origin.y})`;
}

export function PosedShapes({ shapes }: { shapes: readonly Shape[] }): ReactElement[] {
  return shapes.map((shape) => (
    <G key={shape.id} transform={formatTransform(shape)} opacity={shape.opacity}>
      <ShapeDrawing shape={shape} />
    </G>
  ));
}
