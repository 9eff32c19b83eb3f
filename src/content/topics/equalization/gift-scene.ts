import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import type { Picture } from '../../../domain/template';
import { buildAcorn, buildSack } from './acorn';

interface Owner {
  name: CharacterName;
  sackLabel: string | number;
}

interface GiftScene {
  giver: Owner;
  receiver: Owner;
  giftLabel: string | number;
  /** Shown below the sacks. */
  note: string;
}

/** The picture of a question: two characters with their sacks, and an arrow from giver to receiver. */
export function buildGiftPicture({ giver, receiver, giftLabel, note }: GiftScene): Picture {
  const arrowEnds = { from: { x: -52, y: -68 }, to: { x: 52, y: -68 } };
  return {
    shapes: [
      buildCharacter({ id: giver.name, name: giver.name, x: -124, size: 66 }),
      buildCharacter({ id: receiver.name, name: receiver.name, x: 124, size: 66 }),
      buildSack({ id: `${giver.name}-sack`, label: giver.sackLabel, tone: 'blue', x: -60, size: 62 }),
      buildSack({ id: `${receiver.name}-sack`, label: receiver.sackLabel, tone: 'pink', x: 60, size: 62 }),
      ...buildArrow({ id: 'gift-arrow', ...arrowEnds, bend: 18, label: giftLabel, fontSize: 22 }),
      buildAcorn({ id: 'gift-acorn', variant: 'gift', x: -4, y: -38, size: 32, rotation: 15 }),
      buildPill({ id: 'gift-note', text: note, tone: 'yellow', y: 27 }),
    ],
    description: `${giver.name} and ${receiver.name} each have a sack. An arrow takes acorns from ${giver.name} to ${receiver.name}.`,
  };
}
