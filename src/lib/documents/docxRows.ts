// docx's Packer serialises a whole file in one synchronous call, which blocks the UI for seconds on a term's
// 30,000 cells. Grid rows are therefore written here, one table at a time, into the package that docx built.
import { escapeUTF8 } from 'entities/escape';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import { sum } from '@/lib/collections';
import { paper } from '@/theme/paper';
import { cellStyleId, twips } from './docxStyles';
import { type Box, type Grid, LOOKS, type Row } from './page';
import { mapInSteps, type OnProgress } from './steps';

const BODY_PATH = 'word/document.xml';

function serializeCell({ density, widths }: Grid, box: Box, isMergedUp: boolean): string {
  const { look, column, across = 1, down } = box;
  const { shade } = LOOKS[look];
  const properties =
    `<w:tcW w:type="dxa" w:w="${sum(widths.slice(column, column + across).map(twips))}"/>` +
    (across > 1 ? `<w:gridSpan w:val="${across}"/>` : '') +
    (down ? `<w:vMerge w:val="${isMergedUp ? 'continue' : 'restart'}"/>` : '') +
    (shade ? `<w:shd w:val="clear" w:fill="${paper[shade].slice(1)}"/>` : '') +
    (look === 'turned' ? '<w:textDirection w:val="btLr"/>' : '') +
    '<w:vAlign w:val="center"/>';
  const text = isMergedUp
    ? ''
    : escapeUTF8(box.text).replace(/\n/g, '</w:t><w:br/><w:t xml:space="preserve">');
  return (
    `<w:tc><w:tcPr>${properties}</w:tcPr><w:p><w:pPr><w:pStyle w:val="${cellStyleId(density, look)}"/></w:pPr>` +
    `<w:r><w:t xml:space="preserve">${text}</w:t></w:r></w:p></w:tc>`
  );
}

function serializeRows(grid: Grid): string {
  function serializeRow({ height, boxes }: Row, index: number): string {
    // Word needs a cell in each row that a vertical merge covers. Only header cells merge, over two rows.
    const mergedBoxes = grid.head[index - 1]?.boxes.filter(({ down }) => down) ?? [];
    const cells = [...mergedBoxes, ...boxes]
      .sort((a, b) => a.column - b.column)
      .map((box) => serializeCell(grid, box, mergedBoxes.includes(box)));
    const properties =
      `<w:trHeight w:val="${twips(height - paper.rule)}" w:hRule="atLeast"/>` +
      (index < grid.head.length ? '<w:tblHeader/>' : '');
    return `<w:tr><w:trPr>${properties}</w:trPr>${cells.join('')}</w:tr>`;
  }
  return [...grid.head, ...grid.rows].map(serializeRow).join('');
}

function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map(({ length }) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns `docx` with the rows of `grids[n]` appended to its nth table. A null entry leaves that table unchanged. */
export async function insertGridRows(
  docx: Uint8Array,
  grids: (Grid | null)[],
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, content] of Object.entries(unzipSync(docx))) {
    if (path.endsWith('/')) continue;
    const entry = new ZipDeflate(path, { level: 1, mem: 4 });
    zip.add(entry);
    if (path !== BODY_PATH) {
      entry.push(content, true);
      continue;
    }
    // Text is escaped, so the closing tag occurs only at the end of a table.
    const segments = strFromU8(content).split(/(?=<\/w:tbl>)/);
    await mapInSteps(
      [...segments.entries()],
      ([index, segment]) => {
        const grid = grids[index];
        entry.push(strToU8(segment + (grid ? serializeRows(grid) : '')), index === segments.length - 1);
      },
      onProgress,
    );
  }
  zip.end();
  return concatBytes(chunks);
}
