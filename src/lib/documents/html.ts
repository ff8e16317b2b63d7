import { i18n } from '@lingui/core';
import { densities, paper, paperSize, textStyles } from '@/theme/paper';
import { colors } from '@/theme/tokens';
import { type Box, type Grid, LOOKS, type Page, type Part, type Row } from './page';
import { printable } from './plainText';

/** Around the pages in a preview, in pixels. */
const SURROUND = 16;

const escape = (text: string): string => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const pt = (length: number): string => `${Math.round(length * 100) / 100}pt`;
const face = ({ bold, centred }: { bold: boolean; centred: boolean }): string =>
  `font-weight:${bold ? 700 : 400};text-align:${centred ? 'center' : 'left'}`;

const { width: SHORT, height: LONG } = paperSize(false);

// Margins are each page's own padding: iOS and Android agree on no other way.
const STYLES = [
  `@page{margin:0}*{box-sizing:border-box;margin:0;padding:0}`,
  `body{font-family:${paper.font},Helvetica,sans-serif;color:${paper.ink};font-variant-ligatures:none;`,
  `-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}`,
  `section+section{break-before:page}`,
  `.page{width:${pt(SHORT)};padding:${pt(paper.margin)} ${pt(paper.margin)} 0;white-space:pre-wrap;overflow-wrap:anywhere}`,
  `.wide .page{width:${pt(LONG)}}.gap{height:${pt(paper.gap)}}`,
  `table{width:100%;table-layout:fixed;border-collapse:collapse}`,
  `td,th{border:${pt(paper.rule)} solid ${paper.ruleColor};text-align:center}`,
  `.sides{display:flex}.sides p{width:50%}`,
  ...Object.entries(textStyles).map(
    ([name, font]) =>
      `.${name}{font-size:${pt(font.size)};line-height:${pt(font.line)};min-height:${pt(font.line)};${face(font)}}`,
  ),
  ...Object.entries(densities).map(
    ([name, { size, line }]) => `.${name}{font-size:${pt(size)};line-height:${pt(line)}}`,
  ),
  ...Object.entries(LOOKS).map(
    ([name, look]) =>
      `.${name}{${face(look)};padding:0 ${pt(look.inset)};background:${look.shade ? paper[look.shade] : 'none'}}`,
  ),
  // WebKit mishandles writing-mode on a cell itself.
  `th.turned{padding:0;vertical-align:bottom}`,
  `.turned div{display:flex;align-items:center;width:100%;padding:${pt(LOOKS.turned.inset)} 0;`,
  `writing-mode:vertical-rl;transform:rotate(180deg)}`,
  `@media screen{body{background:${colors.softBorder};width:max-content;margin:auto;padding:0 ${SURROUND}px}`,
  `section{width:${pt(SHORT)};min-height:${pt(LONG)};margin:${SURROUND}px auto;background:${colors.card};`,
  `content-visibility:auto}.wide{width:${pt(LONG)};min-height:${pt(SHORT)}}}`,
  // A PDF has one paper size, so a wide page among upright ones lies on its side.
  `@media print{.upright .wide{position:relative;width:${pt(SHORT)};height:${pt(LONG - 4)};overflow:hidden}`,
  `.upright .wide .page{position:absolute;transform-origin:0 0;transform:translateY(${pt(LONG)}) rotate(-90deg)}}`,
].join('');

function headCell({ text, look, across = 1, down = 1 }: Box, height: number): string {
  const content =
    look === 'turned' ? `<div style="height:${pt(height - 1)}">${escape(text)}</div>` : escape(text);
  return `<th class="${look}" colspan="${across}" rowspan="${down}">${content}</th>`;
}

function cell({ text, look }: Box): string {
  return look === 'figure' ? `<td>${escape(text)}</td>` : `<td class="${look}">${escape(text)}</td>`;
}

function grid({ density, widths, head, rows }: Grid): string {
  const row = ({ height, boxes }: Row, draw: (box: Box) => string): string =>
    `<tr style="height:${pt(height)}">${boxes.map(draw).join('')}</tr>`;
  const titlesHeight = head.at(-1)?.height ?? 0;
  return [
    `<table class="${density}">`,
    ...widths.map((width) => `<col style="width:${pt(width)}">`),
    ...head.map((titles) => row(titles, (box) => headCell(box, titlesHeight))),
    ...rows.map((cells) => row(cells, cell)),
    '</table>',
  ].join('');
}

function draw(part: Part): string {
  switch (part.kind) {
    case 'text':
      return `<p class="${part.style}">${escape(part.text)}</p>`;
    case 'gap':
      return '<div class="gap"></div>';
    case 'grid':
      return grid(part);
    case 'signatures':
      return `<div class="sides">${part.sides.map((side) => `<p class="signature">${escape(side.join('\n'))}</p>`).join('')}</div>`;
  }
}

/** Whether the file's paper lies on its side. */
export function isLandscape(pages: Page[]): boolean {
  return pages.every(({ landscape }) => landscape);
}

/** For print, PDF and preview. With `fitWidth`, a screen of that many pixels shows the pages' whole width. */
export function toHtml(title: string, pages: Page[], fitWidth?: number): string {
  const width = Math.ceil((paperSize(pages.some(({ landscape }) => landscape)).width * 4) / 3) + 2 * SURROUND;
  const scale = fitWidth ? Math.floor((fitWidth / width) * 1000) / 1000 : 1;
  return [
    `<!doctype html><html lang="${i18n.locale}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<meta name="viewport" content="width=${width}, initial-scale=${scale}">`,
    `<title>${escape(printable(title))}</title><style>${STYLES}</style></head>`,
    isLandscape(pages) ? '<body>' : '<body class="upright">',
    ...pages.map(
      ({ landscape, parts }) =>
        `<section${landscape ? ' class="wide"' : ''}><div class="page">${parts.map(draw).join('')}</div></section>`,
    ),
    '</body></html>',
  ].join('');
}
