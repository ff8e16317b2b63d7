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
    // SheetJS needs the end tags that HTML lets a writer omit, and loops forever on a colspan below 1.
    .replace(/(<t[dh]\b(?:(?!<\/?t[dhr]\b)[^]){0,2000})(?=<t[dh]\b)/gi, '$1</td>')
    .replace(/\bcolspan\s*=(?!\s*["']?[1-9]\d{0,2}["'\s>])/gi, 'ignored=')
    .replace(/<\/(p|div|h\d)>/gi, '<br>')
    .replace(/&(?!amp;|lt;|gt;)#?\w+;/g, (entity) => decodeHTML(entity));
  return `<table><tr><td>${rows}</td></tr></table>`;
}
