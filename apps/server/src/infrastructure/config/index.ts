import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { transportSettings, type TransportConfig } from '../transport';

const address = (...schemes: string[]) =>
  z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be an address that starts with ${schemes.map((s) => `${s}://`).join(' or ')}`,
  });

const settings = z.object({
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) < 2 ** 16, 'must be from 0 to 65535')
    .transform(Number)
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .default(() => envPaths('entity-book', { suffix: '' }).data),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  PUBLIC_URL: address('https', 'http')
    .transform((given) => new URL(given))
    .refine((url) => url.href === `${url.origin}/`, 'must have no path, as in https://example.com')
    .transform((url) => url.origin)
    .optional(),
  SMTP_URL: address('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: address('https', 'http').optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  AI_BASE_URL: address('https', 'http').optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('warn'),
  ...transportSettings,
});

type Settings = z.output<typeof settings>;
export type Config = Settings & Pick<TransportConfig, 'development'>;

/** Half a group would silently leave its service off. */
const NEEDS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  S3_BUCKET: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  S3_ENDPOINT: ['S3_BUCKET'],
  S3_ACCESS_KEY_ID: ['S3_BUCKET'],
  S3_SECRET_ACCESS_KEY: ['S3_BUCKET'],
  AI_BASE_URL: ['AI_MODEL'],
  AI_MODEL: ['AI_BASE_URL'],
  AI_API_KEY: ['AI_BASE_URL'],
  MAIL_FROM: ['SMTP_URL'],
};

/** Throws one line that names the setting but not its value, which may hold a password. */
export function loadConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    Object.keys(settings.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = settings.safeParse(given);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error(`${String(path[0])} ${message}.`);
  }
  for (const [name, needed] of Object.entries(NEEDS)) {
    const missing = needed.filter((other) => !given[other]);
    if (given[name] && missing.length > 0) {
      throw new Error(`${name} is set, so ${missing.join(' and ')} must be set too.`);
    }
  }
  return data;
}
