// SheetJS never returns from a compound file whose sector chains or directory tree contain a cycle.
// The offsets are those of [MS-CFB] 2.2 (header) and 2.6.1 (directory entry).
import { range } from '@/lib/collections';
import { damaged } from './refusals';

const HEADER = { majorVersion: 26, directoryStart: 48, difatStart: 68, difat: 76 };
const HEADER_DIFAT_LENGTH = 109;
const ENTRY = { byteLength: 128, objectType: 66, links: 68 };

/** `getLinks` returns the indexes that a node points to. An index outside the graph ends the path. */
function hasCycle(nodeCount: number, getLinks: (index: number) => number[]): boolean {
  const links = range(0, nodeCount - 1).map((index) =>
    getLinks(index).filter((link) => link >= 0 && link < nodeCount),
  );
  const inDegrees = links.map(() => 0);
  for (const link of links.flat()) inDegrees[link] = (inDegrees[link] ?? 0) + 1;

  // A topological sort reaches every node unless there is a cycle.
  const sorted = range(0, nodeCount - 1).filter((index) => inDegrees[index] === 0);
  for (const index of sorted) {
    for (const link of links[index] ?? []) {
      inDegrees[link] = (inDegrees[link] ?? 0) - 1;
      if (inDegrees[link] === 0) sorted.push(link);
    }
  }
  return sorted.length < nodeCount;
}

export function checkCompoundFile(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sectorBytes = view.getUint16(HEADER.majorVersion, true) === 4 ? 4096 : 512;
  const sectorCount = Math.ceil(bytes.length / sectorBytes) - 1;
  // Some writers don't pad the last sector.
  const readInt32 = (offset: number): number =>
    offset + 4 <= bytes.length ? view.getInt32(offset, true) : -1;
  const readIndexes = (offset: number, count: number): number[] =>
    range(0, count - 1).map((index) => readInt32(offset + 4 * index));
  const getSectorOffset = (sector: number): number => (sector + 1) * sectorBytes;
  const readSector = (sector: number): number[] => readIndexes(getSectorOffset(sector), sectorBytes / 4);

  const fatSectorCount = Math.ceil((4 * sectorCount) / sectorBytes);
  const fatSectors = readIndexes(HEADER.difat, HEADER_DIFAT_LENGTH);
  let difatSector = readInt32(HEADER.difatStart);
  while (difatSector >= 0 && fatSectors.length < fatSectorCount) {
    fatSectors.push(...readSector(difatSector));
    difatSector = fatSectors.pop() ?? -1;
  }
  const fat = fatSectors
    .slice(0, fatSectorCount)
    .filter((sector) => sector >= 0)
    .flatMap(readSector);
  if (hasCycle(fat.length, (sector) => [fat[sector] ?? -1])) throw damaged();

  const entryOffsets: number[] = [];
  for (let sector = readInt32(HEADER.directoryStart); sector >= 0; sector = fat[sector] ?? -1) {
    for (let offset = 0; offset < sectorBytes; offset += ENTRY.byteLength)
      entryOffsets.push(getSectorOffset(sector) + offset);
  }
  const getSiblingsAndChild = (index: number): number[] => {
    const offset = entryOffsets[index] ?? 0;
    return bytes[offset + ENTRY.objectType] ? readIndexes(offset + ENTRY.links, 3) : [];
  };
  if (hasCycle(entryOffsets.length, getSiblingsAndChild)) throw damaged();
}
