import {
  Document,
  type ISectionOptions,
  Packer,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { sum } from '@/lib/collections';
import { paper, paperSize } from '@/theme/paper';
import { insertGridRows } from './docxRows';
import { styleId, twips, wordStyles } from './docxStyles';
import type { Page, Part } from './page';
import { printable } from './plainText';
import type { OnProgress } from './steps';

const RULE = { style: 'single', size: paper.rule * 8, color: paper.ruleColor } as const;
const BORDERS = {
  top: RULE,
  bottom: RULE,
  left: RULE,
  right: RULE,
  insideHorizontal: RULE,
  insideVertical: RULE,
};

function paragraph(text: string, style: string): Paragraph {
  const lines = text ? text.split('\n') : [];
  const children = lines.map((line, index) => new TextRun({ text: line, break: index ? 1 : 0 }));
  return new Paragraph({ style, children });
}

function fixedTable(widths: number[], rows: TableRow[], isRuled: boolean): Table {
  return new Table({
    rows,
    layout: 'fixed',
    columnWidths: widths.map(twips),
    width: { size: sum(widths.map(twips)), type: 'dxa' },
    margins: { left: 0, right: 0 },
    borders: isRuled ? BORDERS : TableBorders.NONE,
  });
}

function signatures(sides: string[][], width: number): Table {
  const children = sides.map(
    (side) => new TableCell({ children: [paragraph(side.join('\n'), styleId('signature'))] }),
  );
  return fixedTable([width / 2, width / 2], [new TableRow({ children, cantSplit: true })], false);
}

function section({ landscape, parts }: Page): ISectionOptions {
  function draw(part: Part): Paragraph | Table {
    switch (part.kind) {
      case 'text':
        return paragraph(part.text, styleId(part.style));
      case 'gap':
        return paragraph('', styleId('gap'));
      case 'grid':
        // `insertGridRows` fills it.
        return fixedTable(part.widths, [], true);
      case 'signatures':
        return signatures(part.sides, paperSize(landscape).width - 2 * paper.margin);
    }
  }
  // The library takes the upright size and turns it itself.
  const { width, height } = paperSize(false);
  const margin = twips(paper.margin);
  return {
    children: parts.map(draw),
    properties: {
      page: {
        size: {
          width: twips(width),
          height: twips(height),
          orientation: landscape ? 'landscape' : 'portrait',
        },
        margin: { top: margin, right: margin, bottom: margin, left: margin, header: 0, footer: 0 },
      },
    },
  };
}

export async function toDocx(title: string, pages: Page[], onProgress?: OnProgress): Promise<Uint8Array> {
  const author = 'Çetele';
  const file = new Document({
    title: printable(title),
    creator: author,
    lastModifiedBy: author,
    styles: wordStyles(),
    sections: pages.map(section),
  });
  const grids = pages
    .flatMap(({ parts }) => parts)
    .filter(({ kind }) => kind === 'grid' || kind === 'signatures')
    .map((part) => (part.kind === 'grid' ? part : null));
  return insertGridRows(new Uint8Array(await Packer.toArrayBuffer(file)), grids, onProgress);
}
