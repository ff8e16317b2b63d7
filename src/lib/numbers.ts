import { i18n } from '@lingui/core';

/** Shown where there is no figure. */
export const NO_FIGURE = '—';

/** A quotient of whole numbers, rounded half up with no floating-point error. */
export function divideRounded(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** With the language's decimal mark. */
export function formatNumber(value: number | null): string {
  if (value === null) return NO_FIGURE;
  return i18n.locale === 'tr' ? String(value).replace('.', ',') : String(value);
}

export function formatPercent(value: number | null): string {
  if (value === null) return NO_FIGURE;
  return i18n.locale === 'tr' ? `%${formatNumber(value)}` : `${value}%`;
}

/** Reads a number with up to two decimals, typed with a comma or a point. Anything else is NaN. */
export function parseDecimal(text: string): number {
  return /^\s*(\d+([.,]\d{0,2})?|[.,]\d{1,2})\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
