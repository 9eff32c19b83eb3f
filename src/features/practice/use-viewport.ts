import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createViewport, type Viewport } from './viewport';

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return createViewport(width, height - insets.top - insets.bottom, fontScale);
}
