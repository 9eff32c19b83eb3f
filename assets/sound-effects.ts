/** Each value is a Metro asset module. */
export const SOUND_EFFECTS = {
  tap: require('./sounds/tap.mp3') as number,
  correct: require('./sounds/correct.mp3') as number,
  wrong: require('./sounds/wrong.mp3') as number,
  coin: require('./sounds/coin.mp3') as number,
  star: require('./sounds/star.mp3') as number,
  certificate: require('./sounds/certificate.mp3') as number,
};
