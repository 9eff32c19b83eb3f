import type { Template } from '../../../domain/template';
import { cardsBothWays } from './cards-both-ways';
import { flagColorings } from './flag-colorings';
import { handshakes } from './handshakes';
import { oneFromEitherShelf } from './one-from-either-shelf';
import { outfitsWithForbiddenPairs } from './outfits-with-forbidden-pairs';
import { photoOrders } from './photo-orders';
import { threePartMeals } from './three-part-meals';
import { twoPartOutfits } from './two-part-outfits';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  oneFromEitherShelf,
  twoPartOutfits,
  threePartMeals,
  outfitsWithForbiddenPairs,
  handshakes,
  cardsBothWays,
  photoOrders,
  flagColorings,
];
