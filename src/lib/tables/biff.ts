// SheetJS trusts the counts inside an .xls file's records, so one damaged byte can make it allocate gigabytes.
// It is therefore given only the records that cell values need. [MS-XLS] 2.3 lists the record types.
import { checkColumnCount, checkRowCount, damaged, passwordProtected } from './refusals';

export const BIFF5 = 0x500;
const BIFF8 = 0x600;

// A 16-bit type, then the 16-bit length of the payload.
const HEADER_BYTES = 4;

const BOF = 0x809;
const EOF = 0x0a;
const FILE_PASS = 0x2f;
const FORMULA = 0x06;
const FORMULA_LENGTH_OFFSET = 20;
// Printer settings, which SheetJS skips.
const PLS = 0x4d;

// LabelSst, Label, RString, Number, RK, MulRk. Each payload starts with a 16-bit row index and column index.
const VALUE_RECORDS = new Set([0xfd, 0x204, 0xd6, 0x203, 0x27e, 0xbd]);
// CodePage, Date1904, BoundSheet8, Format, XF, SST, Continue, Dimensions, String, MergeCells.
const SUPPORTING_RECORDS = new Set([0x42, 0x22, 0x85, 0x41e, 0xe0, 0xfc, 0x3c, 0x200, 0x207, 0xe5]);

/**
 * Returns a copy of a Workbook stream in which all other records are disabled. Their offsets don't change.
 * Throws if the stream is truncated, encrypted, or past the row or column limit.
 */
export function sanitizeBiffStream(source: ArrayLike<number>): { stream: Uint8Array; version: number } {
  const stream = new Uint8Array(source);
  const view = new DataView(stream.buffer);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const version = readUint16(HEADER_BYTES);
  if (readUint16(0) !== BOF || (version !== BIFF5 && version !== BIFF8)) throw damaged();

  let offset = 0;
  let openSubstreamCount = 0;
  let filledRowCount = 0;
  let previousRowIndex = -1;

  while (offset + HEADER_BYTES <= stream.length) {
    const recordType = readUint16(offset);
    const payloadOffset = offset + HEADER_BYTES;
    const isPadding = openSubstreamCount === 0 && recordType !== BOF;
    if (isPadding) break;
    if (recordType === FILE_PASS) throw passwordProtected();

    if (recordType === BOF) {
      openSubstreamCount += 1;
      // SheetJS would switch its record layouts to each sheet's own version.
      view.setUint16(payloadOffset, version, true);
    } else if (recordType === EOF) {
      openSubstreamCount -= 1;
    } else if (recordType === FORMULA) {
      if (readUint16(offset + 2) < FORMULA_LENGTH_OFFSET + 2) throw damaged();
      // Only the cached result is needed, so the expression is made empty.
      view.setUint16(payloadOffset + FORMULA_LENGTH_OFFSET, 0, true);
    } else if (VALUE_RECORDS.has(recordType)) {
      const rowIndex = readUint16(payloadOffset);
      if (rowIndex !== previousRowIndex) filledRowCount += 1;
      previousRowIndex = rowIndex;
      checkRowCount(filledRowCount);
      checkColumnCount(readUint16(payloadOffset + 2) + 1);
    } else if (!SUPPORTING_RECORDS.has(recordType)) {
      view.setUint16(offset, PLS, true);
    }
    offset = payloadOffset + readUint16(offset + 2);
  }

  if (openSubstreamCount > 0) throw damaged();
  return { stream: stream.subarray(0, offset), version };
}
