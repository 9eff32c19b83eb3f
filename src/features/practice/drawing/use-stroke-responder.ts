import { clamp } from 'es-toolkit';
import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, ViewProps } from 'react-native';

import type { Point } from '../../../scene';
import { convertToScenePoint, type DrawingLayout } from './drawing-layout';
import { appendPoint, formatPathData, startPath, type StrokePath } from './stroke-path';

interface StrokeOptions {
  layout: DrawingLayout;
  /** Runs for each touch event, so it must not set React state. */
  onStrokeChange: (pathData: string) => void;
  onStrokeEnd: (pathData: string) => void;
}

interface ActiveStroke {
  touchId: NativeTouchEvent['identifier'];
  /** Page coordinates of the top left corner of the canvas. */
  canvasOffset: Point;
  path: StrokePath;
}

/** Returns the props of a childless view that covers the canvas. Only the first touch draws. */
export function useStrokeResponder({ layout, onStrokeChange, onStrokeEnd }: StrokeOptions): ViewProps {
  const strokeRef = useRef<ActiveStroke | null>(null);

  function findStrokeTouch({ nativeEvent }: GestureResponderEvent): NativeTouchEvent | undefined {
    return nativeEvent.touches.find(({ identifier }) => identifier === strokeRef.current?.touchId);
  }

  /** Returns true, which prevents native ancestors from intercepting the gesture. */
  function startStroke({ nativeEvent }: GestureResponderEvent): boolean {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;
    const path = startPath(convertToScenePoint({ x: locationX, y: locationY }, layout));
    const canvasOffset = { x: pageX - locationX, y: pageY - locationY };
    strokeRef.current = { touchId: identifier, canvasOffset, path };
    onStrokeChange(formatPathData(path));
    return true;
  }

  function extendStroke(event: GestureResponderEvent): void {
    const stroke = strokeRef.current;
    const touch = findStrokeTouch(event);
    if (!stroke || !touch) return;
    // On Android, locationX and locationY of a move are relative to whichever view is under the touch.
    const x = clamp(touch.pageX - stroke.canvasOffset.x, 0, layout.width);
    const y = clamp(touch.pageY - stroke.canvasOffset.y, 0, layout.height);
    stroke.path = appendPoint(stroke.path, convertToScenePoint({ x, y }, layout));
    onStrokeChange(formatPathData(stroke.path));
  }

  function endStroke(): void {
    if (strokeRef.current) onStrokeEnd(formatPathData(strokeRef.current.path));
    strokeRef.current = null;
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    if (!findStrokeTouch(event)) endStroke();
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startStroke,
    onResponderMove: extendStroke,
    onResponderEnd: handleTouchEnd,
    onResponderTerminate: endStroke,
  };
}
