import type { Template } from '../../../domain/template';
import { changeFromItems } from './change-from-items';
import { equalCoinCounts } from './equal-coin-counts';
import { fewestCoins } from './fewest-coins';
import { freeItemOffer } from './free-item-offer';
import { priceFromShortfalls } from './price-from-shortfalls';
import { purseValue } from './purse-value';
import { tradingGain } from './trading-gain';
import { waysToPay } from './ways-to-pay';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  purseValue,
  changeFromItems,
  fewestCoins,
  equalCoinCounts,
  freeItemOffer,
  tradingGain,
  waysToPay,
  priceFromShortfalls,
];
