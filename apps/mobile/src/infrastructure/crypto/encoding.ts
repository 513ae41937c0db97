export { fromByteArray as toBase64, toByteArray as fromBase64 } from 'base64-js';

export const toUtf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export const fromUtf8 = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** WebCrypto's types rule out shared memory, which the app never uses. */
export const asBufferSource = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;
