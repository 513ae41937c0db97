export interface BlobRequest {
  url: string;
  headers: Record<string, string>;
  /** With a body it is a PUT, and without one a GET. */
  body?: Uint8Array;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Resolves with any answer, refusals included. Rejects if none came or the signal fired. */
export type Exchange = (request: BlobRequest) => Promise<{ status: number; bytes: Uint8Array }>;
