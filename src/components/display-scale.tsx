import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from './theme';

const TABLET_DISPLAY_SCALE = 1.3;
const MIN_TABLET_HEIGHT = 960;

// A context, so that each Text does not subscribe to the window dimensions.
const DisplayScaleContext = createContext(1);

export function DisplayScaleProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= MAX_CONTENT_WIDTH && height >= MIN_TABLET_HEIGHT;
  return <DisplayScaleContext value={isTablet ? TABLET_DISPLAY_SCALE : 1}>{children}</DisplayScaleContext>;
}

/** Returns the factor for the sizes of text and controls. It is 1 on a phone. */
export function useDisplayScale(): number {
  return use(DisplayScaleContext);
}
