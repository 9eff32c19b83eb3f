import type { BackdropId } from '../src/art/backdrop-ids';

/** `npm run art:build` renders the files. Each number is a Metro asset module. */
export const BANNER_IMAGES: Record<BackdropId, number> = {
  meadow: require('./banners/meadow.png'),
  beach: require('./banners/beach.png'),
  orchard: require('./banners/orchard.png'),
  town: require('./banners/town.png'),
  workshop: require('./banners/workshop.png'),
  forest: require('./banners/forest.png'),
  mountain: require('./banners/mountain.png'),
  space: require('./banners/space.png'),
};
