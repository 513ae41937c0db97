import type { Readable } from 'node:stream';

export interface BlobInfo {
  key: string;
  size: number;
  modifiedAt: Date;
}

/** Keys are paths such as `<owner>/<blob>`, of letters, digits, dashes and underscores. */
export interface BlobStore {
  /** Stores exactly `size` bytes, or nothing. Resolves once they would survive a power cut. */
  put(key: string, body: Readable, size: number): Promise<void>;
  get(key: string): Promise<{ body: Readable; size: number } | null>;
  /** Does nothing if there is no such blob. */
  delete(key: string): Promise<void>;
  /** Every blob, or those in one folder such as `<owner>`. */
  list(folder?: string): AsyncIterable<BlobInfo>;
}

export class BlobSizeError extends Error {
  constructor(size: number) {
    super(`The body is not the ${size} bytes that were announced.`);
  }
}

export function checkedKey(key: string): string {
  if (!/^[\w-]+(\/[\w-]+)*$/.test(key)) throw new Error('Not a valid blob key');
  return key;
}

/** Passes `body` on, failing before the last chunk unless the whole is `size` bytes long. */
export async function* exactly(size: number, body: Readable): AsyncGenerator<Buffer> {
  let received = 0;
  let held: Buffer | undefined;
  // A request that is left open can still be answered with the reason.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    received += chunk.length;
    if (received > size) throw new BlobSizeError(size);
    if (held) yield held;
    held = chunk;
  }
  if (received < size) throw new BlobSizeError(size);
  if (held) yield held;
}
