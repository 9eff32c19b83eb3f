import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Params } from '../../src/domain/template';
import { UsageError } from '../run-command';

const MAX_INTEGER = 2 ** 31 - 1;

export function parseIntegerOption(name: string, text: string, min: number): number {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  if (value >= min && value <= MAX_INTEGER) return value;
  throw new UsageError(`--${name} must be an integer in [${min}, ${MAX_INTEGER}], got "${text}"`);
}

export function parseParamsOption(text: string): Params {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const result = z.record(z.string(), z.number()).safeParse(json);
  if (result.success) return result.data;
  throw new UsageError(`--params must be a JSON object of integers, got ${text}`);
}
