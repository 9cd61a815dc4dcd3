import { setImmediate } from 'node:timers/promises';

const CHUNK_BYTES = 8192;

/** Yields `file` in small chunks, one per event loop turn, so that parsing megabytes never delays a request. */
export async function* splitIntoChunks(file: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield file.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
