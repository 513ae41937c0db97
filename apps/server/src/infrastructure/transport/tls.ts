import { readFileSync } from 'node:fs';
import type { ServerOptions } from 'node:https';
import { createSecureContext } from 'node:tls';
import type { TransportConfig } from './settings';

export function tlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: TransportConfig): ServerOptions | null {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return null;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
  }
  try {
    const options = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(options);
    return options;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: ${reason}`,
      { cause },
    );
  }
}
