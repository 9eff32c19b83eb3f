// IVF is the simplest container in which ffmpeg accepts raw frames with timestamps.
import type { Size } from '../../src/scene';

const FILE_HEADER_LENGTH = 32;
const FRAME_HEADER_LENGTH = 12;

export function createIvfHeader(size: Size, frameRate: number): Buffer {
  const header = Buffer.alloc(FILE_HEADER_LENGTH);
  header.write('DKIF', 0);
  header.writeUInt16LE(FILE_HEADER_LENGTH, 6);
  header.write('I420', 8);
  header.writeUInt16LE(size.width, 12);
  header.writeUInt16LE(size.height, 14);
  header.writeUInt32LE(frameRate, 16);
  header.writeUInt32LE(1, 20);
  return header;
}

export function createIvfFrameHeader(byteLength: number, frameIndex: number): Buffer {
  const header = Buffer.alloc(FRAME_HEADER_LENGTH);
  header.writeUInt32LE(byteLength, 0);
  header.writeBigUInt64LE(BigInt(frameIndex), 4);
  return header;
}
