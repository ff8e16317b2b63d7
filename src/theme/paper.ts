// The look of printed documents. Lengths are in points.

export function paperSize(landscape: boolean): { width: number; height: number } {
  return landscape ? { width: 842, height: 595 } : { width: 595, height: 842 };
}

export const paper = {
  margin: 28,
  /** Between one block and the next. */
  gap: 7,
  rule: 0.5,
  /** Every office has it, or a font with the same widths. */
  font: 'Arial',
  ink: '#000000',
  ruleColor: '#555555',
  shade: '#ececec',
  chosenShade: '#d2d2d2',
} as const;

export const textStyles = {
  heading: { size: 10, line: 13.5, bold: true, centred: true },
  caption: { size: 8.5, line: 12, bold: false, centred: true },
  title: { size: 9.5, line: 15, bold: true, centred: false },
  body: { size: 9.5, line: 13.5, bold: false, centred: false },
  small: { size: 7.5, line: 9.75, bold: false, centred: false },
  signature: { size: 9, line: 12, bold: false, centred: true },
} as const;

export type TextStyle = keyof typeof textStyles;

/** How tables are set, from roomy to tight. `padding` is above and below a cell's text. */
export const densities = {
  roomy: { size: 9, line: 11.25, padding: 3, turnedHeight: 220 },
  medium: { size: 8, line: 9.75, padding: 1.5, turnedHeight: 200 },
  tight: { size: 7, line: 8.25, padding: 0.75, turnedHeight: 180 },
} as const;

export type Density = keyof typeof densities;
