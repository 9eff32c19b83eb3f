/** Half-open byte range of one fragment in a narration MP3 file. */
export type ByteRange = readonly [start: number, end: number];

/** The contents of a narration.json file: the byte range of each fragment, by fragment key. */
export type NarrationIndex = Readonly<Record<string, ByteRange>>;
