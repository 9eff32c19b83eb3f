import { range } from 'es-toolkit';

import { getTreeNodeId, type ChoiceTree } from '../../../diagrams/choice-tree';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { createGroup, createRect, createSprite, getShape, stackVertically, TONES } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

const DISHES: SpriteName[] = ['pizza', 'hamburger', 'taco', 'hot-dog', 'sandwich'];
const DRINKS: SpriteName[] = ['beverage-box', 'hot-beverage', 'cup-with-straw', 'tropical-drink'];
const FRUITS: SpriteName[] = ['red-apple', 'pear', 'tangerine', 'strawberry'];

export interface Menu {
  dishCount: number;
  drinkCount: number;
  fruitCount: number;
}

function buildMenuRow(names: SpriteName[], tone: Tone): Shape[] {
  const tray = createRect({ id: `tray-${tone}`, width: 300, height: 48, radius: 14, fill: TONES[tone].tint });
  return [
    tray,
    ...arrangeRow(
      names.map((name) => createSprite({ id: name, name, size: 42 })),
      14,
    ),
  ];
}

export function buildMenu({ dishCount, drinkCount, fruitCount }: Menu): Shape[] {
  return stackVertically(
    [
      buildMenuRow(DISHES.slice(0, dishCount), 'blue'),
      buildMenuRow(DRINKS.slice(0, drinkCount), 'pink'),
      buildMenuRow(FRUITS.slice(0, fruitCount), 'orange'),
    ],
    5,
  );
}

export function createTree({ dishCount, drinkCount }: Menu): ChoiceTree {
  return {
    paths: range(dishCount).flatMap((dishIndex) =>
      range(drinkCount).map((drinkIndex) => [dishIndex, drinkIndex]),
    ),
    buildNode: (id, prefix) => {
      const isDish = prefix.length === 1;
      return createSprite({
        id,
        name: getItem(isDish ? DISHES : DRINKS, getItem(prefix, -1)),
        size: isDish ? 38 : 29,
      });
    },
    levelPitch: 54,
  };
}

/** A column of every fruit below each leaf of the tree. */
export function buildFruitColumns(menu: Menu, treeShapes: Shape[]): Shape[] {
  const fruits = FRUITS.slice(0, menu.fruitCount).map((name, index) =>
    createSprite({ id: name, name, size: 24, y: 85 + index * 24 }),
  );
  const children = [buildHighlight({ id: 'tray', around: fruits, tone: 'orange', padding: 2 }), ...fruits];
  return createTree(menu).paths.map((path, index) =>
    createGroup({
      id: `fruits-${index}`,
      x: getShape(treeShapes, getTreeNodeId(path)).x,
      children,
      entrance: 'drop',
      sequenceIndex: index,
    }),
  );
}
