import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { sum } from '@/lib/collections';
import { checkUnpackedSize } from './refusals';

export type ZipParts = Record<string, Uint8Array>;

const TEXT_PART = /\.(xml|rels)$|^xl\/(?!printerSettings|embeddings).*\.bin$|^mimetype$/i;

// Deflate expands at most a thousandfold, so one step adds at most 4 MB.
const STEP = 4096;

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks.splice(0)) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/** The parts of an office file that hold its text. A zip may lie about its sizes, so the output is counted too. */
export function unpack(bytes: Uint8Array): ZipParts {
  let declared = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      checkUnpackedSize((declared += originalSize));
      return false;
    },
  });

  const parts: ZipParts = {};
  let unpacked = 0;
  const stream = new Unzip((file) => {
    if (!TEXT_PART.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkUnpackedSize((unpacked += chunk.length));
      chunks.push(chunk);
      if (isLast) parts[file.name] = joined(chunks);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += STEP)
    stream.push(bytes.subarray(offset, offset + STEP), offset + STEP >= bytes.length);
  return parts;
}

/** An uncompressed zip of the parts, so that a parser sees only bytes that were counted. */
export function repack(parts: ZipParts): Uint8Array {
  return zipSync(parts, { level: 0 });
}
