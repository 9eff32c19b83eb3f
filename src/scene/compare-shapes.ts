import type { Drawing, Pose, Shape, TextRun } from './shape';

// A generic deep comparison takes most of buildTimeline's time, so these functions name each field.

export function hasSamePose(first: Pose, second: Pose): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.scaleX === second.scaleX &&
    first.scaleY === second.scaleY &&
    first.rotation === second.rotation &&
    first.opacity === second.opacity
  );
}

function areItemsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isSameItem: (firstItem: Item, secondItem: Item) => boolean,
): boolean {
  if (first === second) return true;
  return (
    first.length === second.length && first.every((item, index) => isSameItem(item, second[index] as Item))
  );
}

function isSameRun(first: TextRun, second: TextRun): boolean {
  return (
    first.text === second.text && first.color === second.color && first.x === second.x && first.y === second.y
  );
}

function isSameChild(first: Shape, second: Shape): boolean {
  return hasSamePose(first, second) && hasSameDrawing(first, second);
}

function isSameDrawing(first: Drawing, second: Drawing): boolean {
  switch (first.kind) {
    case 'path':
      return (
        second.kind === 'path' &&
        first.data === second.data &&
        first.fill === second.fill &&
        first.stroke === second.stroke &&
        first.strokeWidth === second.strokeWidth &&
        first.isDashed === second.isDashed
      );
    case 'label':
      return (
        second.kind === 'label' &&
        first.fontSize === second.fontSize &&
        areItemsEqual(first.runs, second.runs, isSameRun)
      );
    case 'sprite':
      return second.kind === 'sprite' && first.name === second.name;
    case 'group':
      return second.kind === 'group' && areItemsEqual(first.children, second.children, isSameChild);
  }
}

/** True when the shapes render identically at the same pose. */
export function hasSameDrawing(first: Shape, second: Shape): boolean {
  return (
    first.origin.x === second.origin.x &&
    first.origin.y === second.origin.y &&
    first.localBounds.left === second.localBounds.left &&
    first.localBounds.top === second.localBounds.top &&
    first.localBounds.right === second.localBounds.right &&
    first.localBounds.bottom === second.localBounds.bottom &&
    isSameDrawing(first.drawing, second.drawing)
  );
}
