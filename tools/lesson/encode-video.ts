import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { SAMPLE_RATE } from '../../src/narration/audio-format';
import { getHeight, getWidth } from '../../src/scene';
import { runInTempDirectory } from '../voice/run-program';
import { VIDEO_SIZE, type FrameRenderer } from './frame-renderer';
import { createYuvFrame, updateYuvRegion } from './yuv-frame';

const FRAME_RATE = 30;
const COLOR_ARGS = '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1';
const VIDEO_INPUT_ARGS = `-f rawvideo -pix_fmt yuv420p -s ${VIDEO_SIZE.width}x${VIDEO_SIZE.height} -r ${FRAME_RATE} -i pipe:0`;
const AUDIO_INPUT_ARGS = `-f s16le -ar ${SAMPLE_RATE} -ac 1 -i audio.pcm`;
export const ENCODER_ARGS = [
  '-c:v libx264 -preset veryfast -tune animation -crf 30 -g 300 -profile:v high -level 4.0',
  COLOR_ARGS,
  '-c:a aac -b:a 32k -movflags +faststart',
].join(' ');

interface VideoSource {
  renderer: FrameRenderer;
  samples: Int16Array;
  durationSec: number;
}

export function encodeVideo(
  { renderer, samples, durationSec }: VideoSource,
  outputPath: string,
): Promise<void> {
  return runInTempDirectory(async (directory) => {
    await writeFile(path.join(directory, 'audio.pcm'), samples);
    const args = `-v error ${VIDEO_INPUT_ARGS} ${AUDIO_INPUT_ARGS} ${ENCODER_ARGS} video.mp4`.split(' ');
    const ffmpeg = spawn('ffmpeg', args, { cwd: directory, stdio: ['pipe', 'ignore', 'inherit'] });
    const exit = once(ffmpeg, 'close');
    const writeBytes = promisify<Uint8Array, unknown>(ffmpeg.stdin.write.bind(ffmpeg.stdin));
    const context = renderer.canvas.getContext('2d');
    const frame = createYuvFrame(VIDEO_SIZE);
    for (let frameIndex = 0; frameIndex < durationSec * FRAME_RATE; frameIndex += 1) {
      for (const region of renderer.renderFrame(frameIndex / FRAME_RATE)) {
        const { data } = context.getImageData(region.left, region.top, getWidth(region), getHeight(region));
        updateYuvRegion(frame, region, data);
      }
      await writeBytes(frame.bytes);
    }
    ffmpeg.stdin.end();
    const [exitCode] = await exit;
    if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while encoding ${outputPath}`);
    await copyFile(path.join(directory, 'video.mp4'), outputPath);
  });
}
