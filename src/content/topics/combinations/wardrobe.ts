import { range } from 'es-toolkit';

import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import type { Picture } from '../../../domain/template';
import {
  createPolyline,
  fitShapes,
  stackHorizontally,
  TONES,
  translateShapes,
  type Shape,
} from '../../../scene';
import { buildHat, buildScarf, HAT_SWATCHES, type Outfit } from './clothes';

const ITEM_SIZE = 44;
const ROW_WIDTH = 316;
const MAX_PITCH = 96;
const SCARF_ROW_Y = 118;

export interface Wardrobe {
  hatCount: number;
  scarfCount: number;
}

interface WardrobeShapes {
  clothes: Shape[];
  /** For each hat, its lines to the scarves. */
  lines: Shape[][];
  /** For each hat, the number of its lines. */
  badges: Shape[];
}

function arrangeClothes(items: Shape[], y: number, maxPitch: number): Shape[] {
  const pitch = Math.min(maxPitch, ROW_WIDTH / items.length);
  return translateShapes(arrangeArray(items, { columnCount: items.length, pitch }), { y });
}

/** A row of hats, then a row of scarves. */
export function buildClothes(
  { hatCount, scarfCount }: Wardrobe,
  scarfRowY: number,
  maxPitch = MAX_PITCH,
): Shape[] {
  const hats = range(hatCount).map((index) => buildHat(index, { id: `hat-${index}`, size: ITEM_SIZE }));
  const scarves = range(scarfCount).map((index) =>
    buildScarf(index, { id: `scarf-${index}`, size: ITEM_SIZE }),
  );
  return [...arrangeClothes(hats, 0, maxPitch), ...arrangeClothes(scarves, scarfRowY, maxPitch)];
}

export function buildWardrobePicture(wardrobe: Wardrobe, ownerName: CharacterName): Picture {
  const owner = buildCharacter({ id: ownerName, name: ownerName, size: 58 });
  const clothes = fitShapes(buildClothes(wardrobe, 52, ITEM_SIZE + 3), { width: 252, height: 124 });
  return {
    shapes: stackHorizontally([[owner], clothes], 8),
    description: `${ownerName} stands beside a row of different hats and a row of different scarves.`,
  };
}

export function getLineId({ hatIndex, scarfIndex }: Outfit): string {
  return `line-${hatIndex}-${scarfIndex}`;
}

export function buildWardrobe(wardrobe: Wardrobe, omittedOutfits: readonly Outfit[] = []): WardrobeShapes {
  const omittedIds = omittedOutfits.map(getLineId);
  const clothes = buildClothes(wardrobe, SCARF_ROW_Y);
  const hats = clothes.slice(0, wardrobe.hatCount);
  const lines = hats.map((hat, hatIndex) =>
    clothes
      .slice(wardrobe.hatCount)
      .map((scarf, scarfIndex) =>
        createPolyline({
          id: getLineId({ hatIndex, scarfIndex }),
          points: [
            { x: hat.x, y: ITEM_SIZE / 2 },
            { x: scarf.x, y: SCARF_ROW_Y - ITEM_SIZE / 2 },
          ],
          stroke: TONES[getItem(HAT_SWATCHES, hatIndex).tone].bright,
          strokeWidth: 2.5,
          entrance: 'draw',
          sequenceIndex: hatIndex === 0 ? scarfIndex : 2 * hatIndex,
        }),
      )
      .filter(({ id }) => !omittedIds.includes(id)),
  );
  const badges = hats.map(({ id, x }, hatIndex) =>
    buildBadge({
      id: `${id}-count`,
      text: getItem(lines, hatIndex).length,
      tone: 'pink',
      x,
      y: -37,
      sequenceIndex: 2 * hatIndex,
    }),
  );
  return { clothes, lines, badges };
}
