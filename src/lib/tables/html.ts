import { decodeHTML } from 'entities/decode';

/**
 * A web page as one table. SheetJS would drop the titles between its tables,
 * and knows only the entities of markup, not those of letters such as &#304; and &Ouml;.
 */
export function asOneTable(html: string): string {
  const rows = html
    .replace(/<(head|style|script)\b[^]*?(<\/\1>|$)/gi, '')
    .replace(/<table\b[^<>]*>/gi, '</td></tr>')
    .replace(/<\/table>/gi, '<tr><td>')
    .replace(/<\/(p|div|h\d)>/gi, '<br>')
    .replace(/&(?!amp;|lt;|gt;)#?\w+;/g, (entity) => decodeHTML(entity));
  return `<table><tr><td>${rows}</td></tr></table>`;
}
