import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';

import { SAMPLE_RATE } from '../../src/narration/audio-format';
import { runInTempDirectory } from '../voice/run-program';
import { VIDEO_SIZE, type FrameRenderer } from './frame-renderer';
import { createIvfFrameHeader, createIvfHeader } from './ivf';
import { convertToYuv, copyYuvImage, createYuvImage, type YuvImage } from './yuv-image';

const FRAME_RATE = 30;
/** Unchanged frames are omitted up to this distance between frame indexes, which bounds the error of a seek. */
const MAX_FRAME_GAP = 6;
const MAX_CACHED_PATCH_COUNT = 60;
const INPUT_ARGS = `-f ivf -i pipe:0 -f s16le -ar ${SAMPLE_RATE} -ac 1 -i audio.pcm`;
export const ENCODER_ARGS = [
  `-fps_mode passthrough -enc_time_base:v 1:${FRAME_RATE}`,
  '-c:v libx264 -preset veryfast -tune animation -crf 31 -g 300 -bf 3 -profile:v high -level 4.0',
  '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:a aac -aac_coder fast -b:a 32k -movflags +faststart',
].join(' ');

interface VideoSource {
  renderer: FrameRenderer;
  samples: Int16Array;
  durationSec: number;
}

/** Resolves once the stream has consumed bytes, so that the caller may overwrite them. */
function writeBytes(stream: Writable, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve, reject) =>
    stream.write(bytes, (error) => (error ? reject(error) : resolve())),
  );
}

async function writeFrames({ renderer, durationSec }: VideoSource, stream: Writable): Promise<void> {
  const frame = createYuvImage(VIDEO_SIZE);
  // The talking teacher repeats a few patches within each step.
  const patchCache = new Map<string, YuvImage>();
  let lastWrittenIndex = 0;

  await writeBytes(stream, createIvfHeader(VIDEO_SIZE, FRAME_RATE));
  for (let frameIndex = 0; frameIndex < durationSec * FRAME_RATE; frameIndex += 1) {
    const patches = renderer.listPatches(frameIndex / FRAME_RATE);
    if (patches.length === 0 && frameIndex - lastWrittenIndex < MAX_FRAME_GAP) continue;
    if (patchCache.size > MAX_CACHED_PATCH_COUNT) patchCache.clear();
    for (const { region, key, render } of patches) {
      const image = patchCache.get(key) ?? convertToYuv(render());
      patchCache.set(key, image);
      copyYuvImage(image, frame, region);
    }
    await writeBytes(stream, createIvfFrameHeader(frame.bytes.length, frameIndex));
    await writeBytes(stream, frame.bytes);
    lastWrittenIndex = frameIndex;
  }
}

export function encodeVideo(source: VideoSource, outputPath: string): Promise<void> {
  return runInTempDirectory(async (directory) => {
    await writeFile(path.join(directory, 'audio.pcm'), source.samples);
    const args = `-v error ${INPUT_ARGS} ${ENCODER_ARGS} video.mp4`.split(' ');
    const ffmpeg = spawn('ffmpeg', args, { cwd: directory, stdio: ['pipe', 'ignore', 'inherit'] });
    const exit = once(ffmpeg, 'close');
    await writeFrames(source, ffmpeg.stdin);
    ffmpeg.stdin.end();
    const [exitCode] = await exit;
    if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while encoding ${outputPath}`);
    await copyFile(path.join(directory, 'video.mp4'), outputPath);
  });
}
