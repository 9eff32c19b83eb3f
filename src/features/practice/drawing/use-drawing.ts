import { useState } from 'react';

import { createPath, type PathDrawing, type Shape } from '../../../scene';

const NO_STROKES: Shape[] = [];

export interface DrawingState {
  /** In the scene coordinates of the question's picture, so they are aligned with it at any scale. */
  strokes: Shape[];
  canUndo: boolean;
  addStroke: (path: PathDrawing) => void;
  clearStrokes: () => void;
  /** Reverts the latest addStroke or clearStrokes. */
  undoChange: () => void;
}

export function useDrawing(): DrawingState {
  const [revisions, setRevisions] = useState<Shape[][]>([]);
  const strokes = revisions.at(-1) ?? NO_STROKES;

  function addStroke(path: PathDrawing): void {
    const stroke = createPath({ ...path, id: `stroke-${revisions.length}` });
    setRevisions([...revisions, [...strokes, stroke]]);
  }

  return {
    strokes,
    canUndo: revisions.length > 0,
    addStroke,
    clearStrokes: () => setRevisions([...revisions, NO_STROKES]),
    undoChange: () => setRevisions(revisions.slice(0, -1)),
  };
}
