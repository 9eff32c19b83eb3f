import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { markOrange, type Shape, type Tone } from '../../../scene';

export interface Amount {
  name: CharacterName;
  value: number;
  tone: Tone;
  /** Defaults to value. */
  label?: string | number;
}

/** Returns "4 more" for 4 and "4 fewer" for -4. */
export function formatDifference(difference: number): string {
  return markOrange(`${Math.abs(difference)} ${difference > 0 ? 'more' : 'fewer'}`);
}

/** Returns "+ 4" for 4 and "− 4" for -4. */
export function formatChange(change: number): string {
  return `${change > 0 ? '+' : '−'} ${markOrange(Math.abs(change))}`;
}

/** One bar per amount. With gapLabel, a dashed segment extends the shorter bar to the longer one. */
export function buildGapBars(
  amounts: readonly Amount[],
  options: { gapLabel?: string | number; width?: number } = {},
): Shape[] {
  const { gapLabel, width } = options;
  const maxValue = Math.max(...amounts.map(({ value }) => value));
  const bars = amounts.map(({ name, value, tone, label = value }) => {
    const segments: BarSegment[] = [{ id: `${name}-bar`, value, label, tone }];
    if (gapLabel !== undefined && value < maxValue) {
      segments.push({ id: 'gap', value: maxValue - value, label: gapLabel, tone: 'orange', isDashed: true });
    }
    return { heading: buildCharacterHead({ id: name, name, size: 40 }), segments };
  });
  return buildBarModel({ bars, maxValue, width });
}
