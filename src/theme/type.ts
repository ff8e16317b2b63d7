import { createContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export const TEXT_SIZES = { normal: 1, large: 1.12, largest: 1.24 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

/** How far the phone's own font setting enlarges text, on top of the app's. */
export const MAX_SYSTEM_SCALE = 1.6;

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

const VARIANTS = {
  display: [28, 36, fonts.bold],
  title: [20, 28, fonts.bold],
  section: [18, 24, fonts.bold],
  lead: [17, 25, fonts.regular],
  heading: [16, 22, fonts.bold],
  body: [14, 22, fonts.regular],
  strong: [14, 20, fonts.bold],
  small: [13, 20, fonts.regular],
  label: [12, 18, fonts.semibold],
  caption: [11, 16, fonts.regular],
  tag: [11, 14, fonts.semibold],
  fine: [10, 13, fonts.semibold],
} as const;

export type Variant = keyof typeof VARIANTS;

export interface TypeScale {
  factor: number;
  styles: Record<Variant, TextStyle>;
}

export function typeScale(size: TextSize): TypeScale {
  const factor = TEXT_SIZES[size];
  const entries = Object.entries(VARIANTS).map(([name, [fontSize, lineHeight, fontFamily]]) => [
    name,
    { fontFamily, fontSize: Math.round(fontSize * factor), lineHeight: Math.round(lineHeight * factor) },
  ]);
  return { factor, styles: StyleSheet.create(Object.fromEntries(entries) as TypeScale['styles']) };
}

export const TypeScaleContext = createContext(typeScale('normal'));
