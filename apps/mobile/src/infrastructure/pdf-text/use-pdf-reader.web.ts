import { runReader, STALLED, type ReaderReply } from './protocol';

/** Reads in a worker, which keeps the page responsive and can be ended. */
const read = (bytes: Uint8Array) =>
  runReader((script, finish) => {
    const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    const worker = new Worker(url);
    worker.onerror = () => finish(STALLED);
    worker.onmessage = ({ data }: MessageEvent<ReaderReply>) => {
      // pdf.js posts a greeting of its own from any worker that it finds itself in.
      if ('text' in data || 'failure' in data) finish(data);
    };
    worker.postMessage(bytes);
    return () => {
      worker.terminate();
      URL.revokeObjectURL(url);
    };
  });

export const usePdfReader = () => ({ read, host: null });
