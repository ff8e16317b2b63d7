import type { Density } from '@/theme/paper';
import type { TextBlock } from './document';

/** One page, with every decision made, so that the renderers only draw. Lengths are in points. */
export interface Page {
  landscape: boolean;
  parts: Part[];
}

export type Part = TextBlock | Grid | { kind: 'gap' } | { kind: 'signatures'; sides: string[][] };

export interface Grid {
  kind: 'grid';
  density: Density;
  widths: number[];
  head: Row[];
  rows: Row[];
}

export interface Row {
  height: number;
  boxes: Box[];
}

/** How each kind of cell is drawn. `inset` is the room left and right of its text. */
export const LOOKS = {
  text: { centred: false, bold: false, shade: null, inset: 3 },
  boldText: { centred: false, bold: true, shade: null, inset: 3 },
  chosen: { centred: false, bold: true, shade: 'chosenShade', inset: 3 },
  figure: { centred: true, bold: false, shade: null, inset: 0 },
  boldFigure: { centred: true, bold: true, shade: null, inset: 0 },
  head: { centred: true, bold: true, shade: 'shade', inset: 0 },
  turned: { centred: false, bold: false, shade: 'shade', inset: 3 },
} as const;

export type Look = keyof typeof LOOKS;

export interface Box {
  text: string;
  look: Look;
  /** The first column that it covers. */
  column: number;
  across?: number;
  down?: number;
}
