import type { Template } from '../../../domain/template';
import { coveredCorner } from './covered-corner';
import { evenlySpacedSum } from './evenly-spaced-sum';
import { joinGroups } from './join-groups';
import { leftFromPacks } from './left-from-packs';
import { mixedLegs } from './mixed-legs';
import { repeatedSum } from './repeated-sum';
import { seatsFromRanks } from './seats-from-ranks';
import { timesAsMany } from './times-as-many';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  repeatedSum,
  timesAsMany,
  mixedLegs,
  leftFromPacks,
  coveredCorner,
  joinGroups,
  evenlySpacedSum,
  seatsFromRanks,
];
