import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Like useWindowDimensions, but `height` excludes the top and bottom insets. */
export function useSafeAreaDimensions(): Pick<ScaledSize, 'width' | 'height' | 'fontScale'> {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return { width, height: height - insets.top - insets.bottom, fontScale };
}
