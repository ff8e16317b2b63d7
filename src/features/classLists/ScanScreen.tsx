import type { ReactElement } from 'react';
import { ImportScreen } from './ImportScreen';

export function ScanScreen(): ReactElement {
  return <ImportScreen start="camera" />;
}
