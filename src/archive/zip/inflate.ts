import { Inflate } from 'fflate';

/** Deflate expands by at most 1032 times, so one slice yields at most about 4 MB. */
const SLICE_BYTES = 4096;

/** Twice the largest stored block, which is the most input that valid data holds back. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/**
 * Returns a sink that inflates raw deflate data into `writeOutput`. The JavaScript inflater of
 * zip.js is not used: it loops forever when data follows the final block, as corruption can cause.
 */
export function createInflatingSink(writeOutput: ByteSink): ByteSink {
  const outputChunks: Uint8Array[] = [];
  let bytesWithoutOutput = 0;
  const inflater = new Inflate((chunk) => {
    if (chunk.length > 0) {
      outputChunks.push(chunk);
      bytesWithoutOutput = 0;
    }
  });
  return async (bytes) => {
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTES);
      bytesWithoutOutput += slice.length;
      inflater.push(slice);
      if (bytesWithoutOutput > MAX_BYTES_WITHOUT_OUTPUT) {
        throw new Error(`${bytesWithoutOutput} bytes of deflate data produced no output`);
      }
      for (const chunk of outputChunks.splice(0)) {
        await writeOutput(chunk);
      }
    }
  };
}
