import type { ReactElement } from 'react';
import { useClassId } from '@/features/classes/useClass';
import { SheetView } from './SheetView';

export function AssessTab(): ReactElement {
  const classId = useClassId();
  return <SheetView key={classId} classId={classId} initial={{}} />;
}
