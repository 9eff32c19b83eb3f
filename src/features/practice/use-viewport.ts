import { useSafeAreaDimensions } from '../../components/use-safe-area-dimensions';
import { createViewport, type Viewport } from './viewport';

export function useViewport(): Viewport {
  const { width, height, fontScale } = useSafeAreaDimensions();
  return createViewport(width, height, fontScale);
}
