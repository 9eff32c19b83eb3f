/** Narration files are mono MP3 at a constant bit rate, without tags or a bit reservoir. */
export const SAMPLE_RATE = 24_000;
export const BIT_RATE = 32_000;
export const SAMPLES_PER_FRAME = 576;
export const BYTES_PER_SEC = BIT_RATE / 8;
export const BYTES_PER_FRAME = (BYTES_PER_SEC * SAMPLES_PER_FRAME) / SAMPLE_RATE;

/** Key of the silent frames in the shared index. */
export const SILENCE_KEY = '<silence>';
