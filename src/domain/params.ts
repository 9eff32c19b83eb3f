import { isEqual, mapValues } from 'es-toolkit';

import type { Random } from './random';
import type { Params, Template } from './template';

export const MAX_GENERATION_RETRIES = 50;

type ParamRules = Pick<Template, 'id' | 'params' | 'satisfiesConstraint'>;

/** Counts the parameter sets within the ranges, whether or not they satisfy the constraint. */
export function countParamSets({ params }: ParamRules): number {
  return Object.values(params).reduce((count, { min, max }) => count * (max - min + 1), 1);
}

/** Yields each parameter set that satisfies the constraint. The first parameter varies fastest. */
export function* enumerateParams(template: ParamRules): Generator<Params> {
  const setCount = countParamSets(template);
  for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
    let quotient = setIndex;
    const params = mapValues(template.params, ({ min, max }) => {
      const valueCount = max - min + 1;
      const value = min + (quotient % valueCount);
      quotient = Math.floor(quotient / valueCount);
      return value;
    });
    if (template.satisfiesConstraint(params)) yield params;
  }
}

/** Draws each parameter uniformly from its range, without checking the constraint. */
export function drawParams(template: ParamRules, random: Random): Params {
  return mapValues(template.params, ({ min, max }) => random.drawInteger(min, max));
}

/** Returns a parameter set that satisfies the constraint and differs from previousParams. */
export function generateParams(template: ParamRules, random: Random, previousParams: Params | null): Params {
  for (let retryCount = 0; retryCount < MAX_GENERATION_RETRIES; retryCount += 1) {
    const params = drawParams(template, random);
    if (!isEqual(params, previousParams) && template.satisfiesConstraint(params)) return params;
  }
  for (const params of enumerateParams(template)) {
    if (!isEqual(params, previousParams)) return params;
  }
  throw new Error(`Template ${template.id} has no valid params other than ${JSON.stringify(previousParams)}`);
}

/** Returns a message that names the first invalid parameter, or null when params are valid for template. */
export function findParamsError(template: ParamRules, params: Params): string | null {
  const unknownName = Object.keys(params).find((name) => !Object.hasOwn(template.params, name));
  if (unknownName !== undefined) return `Unknown parameter "${unknownName}" for template ${template.id}`;
  for (const [name, { min, max }] of Object.entries(template.params)) {
    const value = params[name];
    if (value === undefined || !Number.isInteger(value) || value < min || value > max) {
      return `Parameter "${name}" of template ${template.id} must be an integer in [${min}, ${max}], got ${value}`;
    }
  }
  if (template.satisfiesConstraint(params)) return null;
  return `Parameters ${JSON.stringify(params)} do not satisfy the constraint of template ${template.id}`;
}
