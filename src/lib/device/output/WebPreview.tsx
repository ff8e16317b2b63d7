import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { PreviewProps } from './types';

export default function WebPreview({ html, label }: PreviewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      // An address outside this list would open in the browser, so all pass here and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
