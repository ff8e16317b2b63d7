import { i18n } from '@lingui/core';
import type { IParagraphStyleOptions, IStylesOptions } from 'docx';
import { densities, type Density, paper, textStyles } from '@/theme/paper';
import { type Look, LOOKS } from './page';

/** Word measures in twentieths of a point. */
export const twips = (points: number): number => Math.round(points * 20);

// The prefix keeps them apart from Word's own Title, Caption and Signature.
export const styleId = (name: string): string => `sheet-${name}`;
export const cellStyleId = (density: Density, look: Look): string => styleId(`${density}-${look}`);

interface Setting {
  size: number;
  line: number;
  bold?: boolean;
  centred?: boolean;
  inset?: number;
}

function style(id: string, { size, line, bold, centred, inset = 0 }: Setting): IParagraphStyleOptions {
  return {
    id,
    name: id,
    run: { size: size * 2, bold },
    paragraph: {
      alignment: centred ? 'center' : 'left',
      indent: { left: twips(inset), right: twips(inset) },
      spacing: { before: 0, after: 0, line: twips(line), lineRule: 'exact' },
    },
  };
}

/** All formatting is in named styles, which keeps each of many thousand cells small. */
export function wordStyles(): IStylesOptions {
  const language = { value: i18n.locale === 'tr' ? 'tr-TR' : 'en-GB' };
  return {
    default: { document: { run: { font: paper.font, size: densities.tight.size * 2, language } } },
    paragraphStyles: [
      style(styleId('gap'), { size: densities.tight.size, line: paper.gap }),
      ...Object.entries(textStyles).map(([name, font]) => style(styleId(name), font)),
      ...(Object.keys(densities) as Density[]).flatMap((density) =>
        (Object.keys(LOOKS) as Look[]).map((look) =>
          style(cellStyleId(density, look), { ...densities[density], ...LOOKS[look] }),
        ),
      ),
    ],
  };
}
