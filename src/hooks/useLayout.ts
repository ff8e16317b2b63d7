import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { PAGE_MAX_WIDTH, space, TABLET_WIDTH } from '@/theme/tokens';
import { MAX_SYSTEM_SCALE, TypeScaleContext } from '@/theme/type';

export interface Layout {
  width: number;
  height: number;
  isWide: boolean;
  /** A phone on its side. */
  isShort: boolean;
  gutter: number;
  /** The width between a page's gutters. */
  contentWidth: number;
  /** How much larger than normal text is drawn, for sizing rows of a fixed height. */
  textScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { factor } = useContext(TypeScaleContext);
  const isWide = width >= TABLET_WIDTH;
  const gutter = isWide ? space.xxl : width < 360 ? space.lg : space.xl;
  return {
    width,
    height,
    isWide,
    isShort: height < 480,
    gutter,
    contentWidth: Math.min(width, PAGE_MAX_WIDTH) - 2 * gutter,
    textScale: factor * Math.min(Math.max(fontScale, 1), MAX_SYSTEM_SCALE),
  };
}

/** How many columns of at least `minWidth` fit between a page's gutters. */
export function useColumnCount(minWidth: number): number {
  return Math.max(1, Math.floor(useLayout().contentWidth / minWidth));
}
