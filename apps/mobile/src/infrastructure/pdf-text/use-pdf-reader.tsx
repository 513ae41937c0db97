import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { toBase64 } from '@/infrastructure/crypto';
import { runReader, STALLED, type PageMessage, type ReaderReply } from './protocol';
import { readerPage } from './reader-page';

/** Each message becomes a script for the WebView to evaluate, so none should be huge. */
const PIECE_BYTES = 512 * 1024;

interface Job {
  source: { html: string };
  bytes: Uint8Array;
  finish(reply: ReaderReply): void;
}

function ReaderView({ source, bytes, finish }: Job) {
  const webView = useRef<WebView>(null);

  function receive({ nativeEvent }: WebViewMessageEvent) {
    const reply: ReaderReply | 'ready' = JSON.parse(nativeEvent.data);
    if (reply !== 'ready') return finish(reply);
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
      const base64 = toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
      const piece: PageMessage = { size: bytes.length, offset, base64 };
      webView.current?.postMessage(JSON.stringify(piece));
    }
  }

  const giveUp = () => finish(STALLED);
  return (
    <View style={styles.unseen} aria-hidden>
      <WebView
        ref={webView}
        source={source}
        // An address outside the whitelist would be handed to the browser, so all are let through
        // to the next line, which refuses them.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        domStorageEnabled={false}
        onMessage={receive}
        onError={giveUp}
        onContentProcessDidTerminate={giveUp}
        onRenderProcessGone={giveUp}
      />
    </View>
  );
}

/** `read` gives a PDF's text, one file at a time. Render `host`: it holds the WebView meanwhile. */
export function usePdfReader() {
  const [job, setJob] = useState<Job | null>(null);
  const read = (bytes: Uint8Array) =>
    runReader((script, finish) => {
      setJob({ source: { html: readerPage(script) }, bytes, finish });
      return () => setJob(null);
    });
  return { read, host: job && <ReaderView {...job} /> };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
