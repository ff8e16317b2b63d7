import type { ReactElement } from 'react';
import { Image } from 'react-native';
import mark from '@/assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image source={mark} aria-hidden style={{ width: size, height: size, borderRadius: size * 0.26 }} />;
}
