import type { Template } from '../../../domain/template';
import { gapAndMultiple } from './gap-and-multiple';
import { gapLeftAfterGift } from './gap-left-after-gift';
import { largerFromShortfall } from './larger-from-shortfall';
import { multipleAndExtra } from './multiple-and-extra';
import { shorterPlank } from './shorter-plank';
import { startFromLeftovers } from './start-from-leftovers';
import { sumAndMultiple } from './sum-and-multiple';
import { threePlanks } from './three-planks';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  shorterPlank,
  largerFromShortfall,
  startFromLeftovers,
  sumAndMultiple,
  gapAndMultiple,
  multipleAndExtra,
  threePlanks,
  gapLeftAfterGift,
];
