import type { Template } from '../../../domain/template';
import { ageAcrossYears } from './age-across-years';
import { ageFromFutureTotal } from './age-from-future-total';
import { ageWhenOtherReaches } from './age-when-other-reaches';
import { gapAcrossYears } from './gap-across-years';
import { gapYearsLater } from './gap-years-later';
import { totalYearsLater } from './total-years-later';
import { yearsToMultiple } from './years-to-multiple';
import { yearsUntilTotal } from './years-until-total';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  ageAcrossYears,
  gapYearsLater,
  ageWhenOtherReaches,
  totalYearsLater,
  yearsUntilTotal,
  gapAcrossYears,
  ageFromFutureTotal,
  yearsToMultiple,
];
