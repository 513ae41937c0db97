import { UnreadableFileError, type UnreadableReason } from '@entitybook/core/assistant';

/** A piece of the file, on its way into the WebView. */
export interface PageMessage {
  size: number;
  offset: number;
  base64: string;
}

export type ReaderReply = { text: string } | { failure: UnreadableReason };

export const STALLED: ReaderReply = { failure: 'stalled' };

const READ_TIMEOUT_MS = 90_000;

/** Loads the reader script and runs it. `start` returns what tears its sandbox down. */
export async function runReader(
  start: (script: string, finish: (reply: ReaderReply) => void) => () => void,
): Promise<string> {
  const { readerScript } = await import('./reader-script.generated');
  let stop: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reply = await new Promise<ReaderReply>((finish) => {
    timer = setTimeout(() => finish(STALLED), READ_TIMEOUT_MS);
    stop = start(readerScript, finish);
  });
  clearTimeout(timer);
  stop?.();
  if ('failure' in reply) throw new UnreadableFileError(reply.failure);
  return reply.text;
}
