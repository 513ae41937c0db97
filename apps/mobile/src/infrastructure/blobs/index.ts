import { attempt, debounce } from 'es-toolkit';
import { accessToken, ApiError, apiUrl, renewAccessToken } from '../api';
import { fromUtf8 } from '../crypto';
import { defineStrings } from '../localization';
import { exchange } from './exchange';

/** A transfer may take any time, so long as it moves. */
const STALLED_AFTER_MS = 30_000;

const t = defineStrings('blobs', {
  interrupted: 'The transfer was interrupted. Check your connection and try again.',
  refused: 'The server refused the transfer (status %{status}). Try again.',
});

export interface TransferOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

async function send(
  path: string,
  token: string | undefined,
  options: TransferOptions,
  body?: Uint8Array,
) {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  const abortIfStalled = debounce(abort, STALLED_AFTER_MS);
  options.signal?.addEventListener('abort', abort);
  try {
    if (options.signal?.aborted) throw new Error('Cancelled before it began');
    abortIfStalled();
    return await exchange({
      url: apiUrl(path),
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body && { 'Content-Type': 'application/octet-stream' }),
      },
      body,
      signal: transfer.signal,
      onProgress(fraction) {
        abortIfStalled();
        options.onProgress?.(fraction);
      },
    });
  } catch {
    throw new ApiError(t('interrupted'), 0);
  } finally {
    abortIfStalled.cancel();
    options.signal?.removeEventListener('abort', abort);
  }
}

async function transfer(path: string, options: TransferOptions, body?: Uint8Array) {
  const token = accessToken();
  let answer = await send(path, token, options, body);
  if (answer.status === 401)
    answer = await send(path, await renewAccessToken(token), options, body);
  const { status, bytes } = answer;
  if (status < 300) return bytes;
  // A proxy's refusal is no problem document.
  const [, problem] = attempt(() => JSON.parse(fromUtf8(bytes)) as ApiError['problem']);
  throw new ApiError(problem?.detail ?? t('refused', { status }), status, problem ?? {});
}

/** `path` is under the API's base. Both reject with an `ApiError`. */
export const downloadBlob = (path: string, options: TransferOptions = {}) =>
  transfer(path, options);

export const uploadBlob = (path: string, bytes: Uint8Array, options: TransferOptions = {}) =>
  transfer(path, options, bytes);
