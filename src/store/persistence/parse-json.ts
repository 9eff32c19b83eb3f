import { attempt } from 'es-toolkit';

/** Returns null when text is missing or is not JSON. */
export function parseJson(text: string | undefined): unknown {
  if (text === undefined) return null;
  const [, value] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  return value;
}
