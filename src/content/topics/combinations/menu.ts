import { cartesianProduct, range } from 'es-toolkit';

import { getTreeNodeId, type ChoiceTree } from '../../../diagrams/choice-tree';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createLabel,
  createRect,
  createSprite,
  getShape,
  stackVertically,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

const DISHES: SpriteName[] = ['pizza', 'hamburger', 'taco', 'hot-dog', 'sandwich'];
const DRINKS: SpriteName[] = ['beverage-box', 'hot-beverage', 'cup-with-straw', 'tropical-drink'];
const FRUITS: SpriteName[] = ['red-apple', 'melon', 'tangerine', 'strawberry'];
const DISH_SIZE = 38;
const DRINK_ROW_WIDTH = 290;
const LEVEL_PITCH = 56;
const MAX_FRUIT_COLUMN_HEIGHT = 92;

export interface Menu {
  dishCount: number;
  drinkCount: number;
  fruitCount: number;
}

function buildMenuRow(heading: string, names: SpriteName[], tone: Tone): Shape[] {
  const items = names.map((name) => createSprite({ id: name, name, size: 42 }));
  return [
    createRect({ id: `tray-${tone}`, width: 316, height: 48, radius: 14, fill: TONES[tone].tint }),
    createLabel({ id: heading, text: heading, fontSize: 18, color: TONES[tone].main, x: -120 }),
    ...translateShapes(arrangeRow(items, 5), { x: 34 }),
  ];
}

function getDrinkSize({ dishCount, drinkCount }: Menu): number {
  return Math.min(DISH_SIZE, DRINK_ROW_WIDTH / (dishCount * drinkCount));
}

export function buildMenu({ dishCount, drinkCount, fruitCount }: Menu): Shape[] {
  return stackVertically(
    [
      buildMenuRow('dishes', DISHES.slice(0, dishCount), 'blue'),
      buildMenuRow('drinks', DRINKS.slice(0, drinkCount), 'pink'),
      buildMenuRow('fruits', FRUITS.slice(0, fruitCount), 'orange'),
    ],
    5,
  );
}

export function createMealTree(menu: Menu): ChoiceTree {
  const { dishCount, drinkCount } = menu;
  return {
    paths: cartesianProduct(range(dishCount), range(drinkCount)),
    buildNode: (id, prefix) => {
      const isDish = prefix.length === 1;
      return createSprite({
        id,
        name: getItem(isDish ? DISHES : DRINKS, getItem(prefix, -1)),
        size: isDish ? DISH_SIZE : getDrinkSize(menu),
      });
    },
    levelPitch: LEVEL_PITCH,
  };
}

/** A column of every fruit below each leaf of the tree. */
export function buildFruitColumns(menu: Menu, treeShapes: Shape[]): Shape[] {
  const drinkSize = getDrinkSize(menu);
  const size = Math.min(drinkSize - 5, MAX_FRUIT_COLUMN_HEIGHT / menu.fruitCount);
  const top = LEVEL_PITCH + drinkSize / 2 + 4;
  const fruits = FRUITS.slice(0, menu.fruitCount).map((name, index) =>
    createSprite({ id: name, name, size, y: top + (index + 0.5) * size }),
  );
  const children = [buildHighlight({ id: 'tray', around: fruits, tone: 'orange', padding: 2 }), ...fruits];
  return createMealTree(menu).paths.map((path, index) =>
    createGroup({
      id: `fruits-${index}`,
      x: getShape(treeShapes, getTreeNodeId(path)).x,
      children,
      entrance: 'drop',
      sequenceIndex: index,
    }),
  );
}
