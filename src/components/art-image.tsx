import type { ReactElement } from 'react';
import { Image, type ImageResizeMode, type ImageStyle, type StyleProp } from 'react-native';

import { ART_IMAGES } from '../../assets/art-images';

/** `npm run art:build` renders the images. */
export type ArtImageName = keyof typeof ART_IMAGES;

/** Decodes the file at about two times the displayed size, which saves memory and limits aliasing. */
const ANDROID_PROPS = { resizeMethod: 'resize', resizeMultiplier: 2, fadeDuration: 0 } as const;

interface ArtImageProps {
  name: ArtImageName;
  /** Must set width and height. The default is the file's size in pixels. */
  style: StyleProp<ImageStyle>;
  resizeMode?: ImageResizeMode;
}

/** Decorative. */
export function ArtImage({ name, style, resizeMode }: ArtImageProps): ReactElement {
  return (
    <Image aria-hidden source={ART_IMAGES[name]} resizeMode={resizeMode} style={style} {...ANDROID_PROPS} />
  );
}
