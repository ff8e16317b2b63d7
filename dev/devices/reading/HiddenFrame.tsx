import { type ReactElement, useEffect, useState } from 'react';
import type { HiddenPageProps } from '@/lib/device/reading/types';

/** Loads the same page as the phone's WebView, and gives it the same bridge. */
export function HiddenFrame({ html, message, onMessage }: HiddenPageProps): ReactElement {
  const [page, setPage] = useState<Window | null>(null);

  useEffect(() => {
    if (page) Object.assign(page, { ReactNativeWebView: { postMessage: onMessage } });
  }, [page, onMessage]);

  useEffect(() => {
    if (message) page?.postMessage(message, '*');
  }, [page, message]);

  return <iframe hidden srcDoc={html} onLoad={({ currentTarget }) => setPage(currentTarget.contentWindow)} />;
}
