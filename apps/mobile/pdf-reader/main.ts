// Runs in a WebView on the phone and in a worker on the web, never in the app's own runtime.
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PageMessage, ReaderReply } from '../src/infrastructure/pdf-text/protocol';
import { readPdf } from './read-pdf';

declare const ReactNativeWebView: { postMessage(message: string): void };

function serveWebView() {
  const send = (reply: ReaderReply | 'ready') =>
    ReactNativeWebView.postMessage(JSON.stringify(reply));
  let file: Uint8Array | undefined;

  function receive({ data }: MessageEvent<string>) {
    const { size, offset, base64 }: PageMessage = JSON.parse(data);
    const piece = fromBase64(base64);
    file ??= new Uint8Array(size);
    file.set(piece, offset);
    if (offset + piece.length === size) void readPdf(file).then(send);
  }

  // iOS sends messages to the window and Android to the document. Capturing hears both.
  window.addEventListener('message', receive, true);
  send('ready');
}

function serveWorker() {
  self.addEventListener('message', ({ data }: MessageEvent<Uint8Array>) => {
    void readPdf(data).then((reply) => self.postMessage(reply));
  });
}

if (typeof document === 'undefined') serveWorker();
else serveWebView();
