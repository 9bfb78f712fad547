import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface EmbeddedPageHandle {
  postMessage(message: string): void;
}

interface EmbeddedPageProps {
  ref: Ref<EmbeddedPageHandle>;
  title: string;
  html: string;
  onMessage: (message: string) => void;
}

function WebViewPage({ ref, title, html, onMessage }: EmbeddedPageProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));
  // The system may end the page's process. Android cannot use that WebView again, so it is replaced.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () => setRestartCount((count) => count + 1);
  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
}

function IframePage({ ref, title, html, onMessage }: EmbeddedPageProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    // A sandboxed frame has no origin to name.
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  return (
    <iframe
      ref={iframeRef}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** A bundled HTML page that exchanges text messages with the app. */
export const EmbeddedPage = Platform.OS === 'web' ? IframePage : WebViewPage;

// A WebView is white by default, which would flash in the dark theme.
const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
