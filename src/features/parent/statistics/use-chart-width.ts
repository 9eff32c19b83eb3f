import { useWindowDimensions } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../../components/theme';

/** The screen padding, the card padding and the 1 dp card border. */
const HORIZONTAL_INSET = CONTENT_COLUMN.paddingHorizontal + SPACING.lg + 1;

/** Returns the inner width of a card. It is computed and not measured, so a chart is in the first frame. */
export function useChartWidth(): number {
  return Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth) - 2 * HORIZONTAL_INSET;
}
