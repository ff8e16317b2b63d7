import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { createMarkupScanner } from './dimensions';
import { checkUnpackedSize, damaged } from './refusals';

export type ZipParts = Record<string, Uint8Array>;

const TEXT_PART = /\.(xml|rels)$|^xl\/(?!printerSettings|embeddings).*\.bin$|^mimetype$/i;
const TABLE_PART = /^(xl\/worksheets\/[^/]+|word\/document\d*|content)\.xml$/i;

// Deflate expands at most a thousandfold, so one chunk adds at most 4 MB.
const INPUT_CHUNK_BYTES = 4096;
// A smaller part parses quickly, and the limits are checked again after parsing.
const MIN_SCANNED_BYTES = 1024 * 1024;

/** Returns each entry's uncompressed size as the central directory declares it. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let totalSize = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      sizes.set(name, originalSize);
      totalSize += originalSize;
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

  const stream = new Unzip((entry) => {
    if (!TEXT_PART.test(entry.name)) return;
    if (parts[entry.name]) throw damaged();
    const part = new Uint8Array(declaredSizes.get(entry.name) ?? 0);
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
      if (isLast && length < part.length) throw damaged();
    };
    entry.start();
  });
  stream.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    stream.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return parts;
}

/** An uncompressed zip of the parts, so that a parser sees only bytes that were counted. */
export function repack(parts: ZipParts): Uint8Array {
  return zipSync(parts, { level: 0 });
}
