import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Returns stdout. Rejects with stderr in the message when the exit code is not 0. */
export async function runProgram(program: string, args: readonly string[]): Promise<Buffer> {
  try {
    return (await execFileAsync(program, args, { encoding: 'buffer', maxBuffer: Infinity })).stdout;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error(
      `${program} is not on PATH. Speech synthesis needs the Debian packages festival, festvox-us-slt-hts, htsengine and ffmpeg.`,
    );
  }
}

export async function runInTempDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'voice-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
