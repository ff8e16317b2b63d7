import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';

/** At launch, deletes the files that the last run shared or printed. If it fails, the next launch tries again. */
export function useClearTemporaryFiles(): void {
  const { devices } = useServices();
  useEffect(() => void devices.clearTemporaryFiles().catch(() => {}), [devices]);
}
