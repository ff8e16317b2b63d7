import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { typeScale, TypeScaleContext } from '@/theme/type';
import { type Services, ServicesContext } from './services';

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const { settings, queryClient } = services;
  const textSize = useSyncExternalStore(settings.subscribe, () => settings.get().textSize);
  const scale = useMemo(() => typeScale(textSize), [textSize]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <TypeScaleContext value={scale}>{children}</TypeScaleContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
