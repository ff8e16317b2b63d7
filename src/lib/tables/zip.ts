import { strFromU8, Unzip, type UnzipFileInfo, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { createMarkupScanner } from './dimensions';
import { checkUnpackedSize, damaged } from './refusals';

export type ZipParts = Record<string, Uint8Array>;

const TEXT_PART = /\.(xml|rels)$|^xl\/(?!printerSettings|embeddings).*\.bin$|^mimetype$/i;
const TABLE_PART = /^(xl\/worksheets\/[^/]+|word\/document\d*|content)\.xml$/i;

// Deflate expands at most a thousandfold, so one chunk adds at most 4 MB.
const INPUT_CHUNK_BYTES = 4096;
// A smaller part parses quickly, and the limits are checked again after parsing.
const MIN_SCANNED_BYTES = 1024 * 1024;

// After this much output, an entry is refused if its compression ratio so far points to twice the limit.
const MIN_EXTRAPOLATED_BYTES = 16 * 1024 * 1024;

/** Returns each entry's sizes as the central directory declares them. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, UnzipFileInfo> {
  const sizes = new Map<string, UnzipFileInfo>();
  let totalSize = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      sizes.set(entry.name, entry);
      totalSize += entry.originalSize;
      checkUnpackedSize(totalSize);
      return false;
    },
  });
  return sizes;
}

/** Inflates the parts of an office file that hold its text. Throws as soon as a part exceeds its declared size. */
export function unpack(bytes: Uint8Array): ZipParts {
  const declaredSizes = readDeclaredSizes(bytes);
  const parts: ZipParts = {};
  let inputEnd = 0;

  const stream = new Unzip((entry) => {
    if (!TEXT_PART.test(entry.name)) return;
    if (parts[entry.name]) throw damaged();
    const { originalSize = 0, size: compressedSize = 0 } = declaredSizes.get(entry.name) ?? {};
    const inputStart = inputEnd - INPUT_CHUNK_BYTES;
    const part = new Uint8Array(originalSize);
    parts[entry.name] = part;
    const isScanned = TABLE_PART.test(entry.name) && part.length >= MIN_SCANNED_BYTES;
    const scanMarkup = createMarkupScanner();
    let length = 0;

    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if (length + chunk.length > part.length) throw damaged();
      if (isScanned) scanMarkup(strFromU8(chunk, true));
      part.set(chunk, length);
      length += chunk.length;
      if (length > MIN_EXTRAPOLATED_BYTES)
        checkUnpackedSize(((length / (inputEnd - inputStart)) * compressedSize) / 2);
      if (isLast && length < part.length) throw damaged();
    };
    entry.start();
  });
  stream.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    inputEnd = offset + INPUT_CHUNK_BYTES;
    stream.push(bytes.subarray(offset, inputEnd), inputEnd >= bytes.length);
  }
  return parts;
}

/** An uncompressed zip of the parts, so that a parser sees only bytes that were counted. */
export function repack(parts: ZipParts): Uint8Array {
  return zipSync(parts, { level: 0 });
}
