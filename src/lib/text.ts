let collator: Intl.Collator | undefined;

/** Turkish order (Cem, Çağrı, Işıl, İpek), with runs of digits compared as numbers. */
export function compareText(a: string, b: string): number {
  collator ??= new Intl.Collator('tr', { numeric: true });
  return collator.compare(a, b);
}

/** Lower case without accents, for matching: "İpek" and "IPEK" both give "ipek". */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Whether every word of a search is somewhere in the text. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = fold(text);
  return fold(search)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}

// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\ufeff]/g;

/** Typed or imported text as it is stored: NFC, trimmed, without invisible characters. */
export function tidyText(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFC').trim();
}

/** The same, on one line with single spaces. */
export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

/** Joins the parts that are not empty with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
