import mammoth from 'mammoth';
import { checkColumnCount, checkRowCount } from './refusals';
import type { Merge, Sheet } from './sheet';

/** An element of mammoth's document tree. */
interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  colSpan?: number;
  rowSpan?: number;
}

const childrenOf = (node: WordNode, type: string): WordNode[] =>
  (node.children ?? []).filter((child) => child.type === type);

function textOf(node: WordNode): string {
  if (node.type === 'text') return node.value ?? '';
  if (node.type === 'tab') return '\t';
  if (node.type === 'break') return '\n';
  const text = (node.children ?? []).map(textOf).join('');
  return node.type === 'paragraph' ? `${text}\n` : text;
}

function addTable(sheet: Sheet, table: WordNode): void {
  let open: Merge[] = [];
  for (const row of childrenOf(table, 'tableRow')) {
    const nodes = childrenOf(row, 'tableCell');
    // A row that holds tables only lays them out on the page.
    if (nodes.length <= 2 && nodes.some((cell) => childrenOf(cell, 'table').length > 0)) {
      nodes.forEach((cell) => addBlocks(sheet, cell));
      continue;
    }
    const top = sheet.rows.length;
    const cells: string[] = [];
    open = open.filter((merge) => merge.bottom >= top);
    for (const cell of nodes) {
      while (open.some(({ left, right }) => left <= cells.length && cells.length <= right)) cells.push('');
      const left = cells.length;
      const merge = {
        top,
        left,
        bottom: top + (cell.rowSpan ?? 1) - 1,
        right: left + (cell.colSpan ?? 1) - 1,
      };
      checkColumnCount(merge.right + 1);
      cells.push(textOf(cell).trim());
      if (merge.bottom > top || merge.right > left) {
        open.push(merge);
        sheet.merges.push(merge);
      }
    }
    checkRowCount(sheet.rows.push(cells));
  }
}

function addBlocks(sheet: Sheet, parent: WordNode): void {
  for (const block of parent.children ?? []) {
    if (block.type === 'table') addTable(sheet, block);
    if (block.type === 'paragraph') checkRowCount(sheet.rows.push([textOf(block).trim()]));
  }
}

/** One sheet: the rows of the tables and the paragraphs between them, in order. */
export async function readWord(bytes: Uint8Array): Promise<Sheet[]> {
  const sheet: Sheet = { name: '', rows: [], merges: [] };
  // mammoth's browser build reads `arrayBuffer` and its Node build `buffer`. Both hand it to JSZip.
  const input = { arrayBuffer: bytes as unknown as ArrayBuffer, buffer: bytes };
  await mammoth.convertToHtml(input, {
    transformDocument: (document: WordNode) => {
      addBlocks(sheet, document);
      return { ...document, children: [] };
    },
  });
  return [sheet];
}
