import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Platform } from 'react-native';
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
  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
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
