/** A number or "?", an optional end of a colour mark, and the space before a unit. */
const QUANTITY_PATTERN =
  /([\d?]\}?) (?=(?:mm|cm|m|km|g|kg|ml|L|min|h|metres?|cents?|minutes?|hours?|o['’]clock)\b)/g;

/** Replaces the space between each number and its unit with a no-break space. */
export function bindUnits(richText: string): string {
  return richText.replace(QUANTITY_PATTERN, '$1\u00A0');
}
