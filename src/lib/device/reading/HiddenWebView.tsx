import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HiddenPageProps } from './types';

export default function HiddenWebView({
  html,
  message,
  onMessage,
  onFailure,
}: HiddenPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const [isLoaded, setLoaded] = useState(false);
  const source = useMemo(() => ({ html }), [html]);

  useEffect(() => {
    if (isLoaded && message) view.current?.postMessage(message);
  }, [isLoaded, message]);

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={view}
        source={source}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onLoad={() => setLoaded(true)}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onFailure}
        onRenderProcessGone={onFailure}
        onContentProcessDidTerminate={onFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A web view that is not laid out may never load.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
