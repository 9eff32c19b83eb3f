import type { Template } from '../../../domain/template';
import { daysUntilEqual } from './days-until-equal';
import { fairGift } from './fair-gift';
import { gapAfterGift } from './gap-after-gift';
import { gapBeforeGift } from './gap-before-gift';
import { giftForDouble } from './gift-for-double';
import { startFromOther } from './start-from-other';
import { startFromTotal } from './start-from-total';
import { threeEqualRows } from './three-equal-rows';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  fairGift,
  gapBeforeGift,
  gapAfterGift,
  startFromOther,
  threeEqualRows,
  daysUntilEqual,
  startFromTotal,
  giftForDouble,
];
