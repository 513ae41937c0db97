import { join } from 'node:path';
import type { IsoDate } from '@entitybook/core/common';
import { openAiCompatibleProvider, type AiProvider } from './infrastructure/ai';
import { diskBlobStore, s3BlobStore, type BlobStore } from './infrastructure/blobs';
import type { Config } from './infrastructure/config';
import { openDatabase, type Database } from './infrastructure/database';
import { smtpMailer, terminalMailer, type Mailer } from './infrastructure/mail';
import { createWriter, type Writer, type WriteRules } from './records';

/** What tests and the demo may replace. Only code can: no setting reaches these. */
interface Replaceable {
  db: Database;
  blobs: BlobStore;
  ai: AiProvider | null;
  mailer: Mailer;
  now(): Date;
  rateLimits: boolean;
  /** Marks the server as the demo, and tells the app which day to show. */
  demoToday?: IsoDate;
}

export type Overrides = Partial<Replaceable>;

export interface Services extends Replaceable {
  config: Config;
  features: readonly WriteRules[];
  write: Writer;
  /** Logs a failure that the request survives. */
  reportFailure(error: unknown): void;
}

export async function openBlobStore(config: Config): Promise<BlobStore> {
  if (!config.S3_BUCKET) return diskBlobStore(join(config.DATA_DIR, 'blobs'));
  return s3BlobStore({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    accessKeyId: config.S3_ACCESS_KEY_ID!,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY!,
  });
}

const aiProvider = ({ AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey }: Config) =>
  baseUrl && model ? openAiCompatibleProvider({ baseUrl, model, apiKey }) : null;

function mailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' }: Config) {
  const from = MAIL_FROM ?? `Entity Book <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return SMTP_URL ? smtpMailer(SMTP_URL, from) : terminalMailer;
}

export async function createServices(
  given: Pick<Services, 'config' | 'features' | 'reportFailure'>,
  overrides: Overrides,
): Promise<Services> {
  const { config } = given;
  const services = {
    ...given,
    blobs: overrides.blobs ?? (await openBlobStore(config)),
    db: overrides.db ?? openDatabase(config),
    ai: overrides.ai === undefined ? aiProvider(config) : overrides.ai,
    mailer: overrides.mailer ?? mailer(config),
    now: overrides.now ?? (() => new Date()),
    rateLimits: overrides.rateLimits ?? true,
    demoToday: overrides.demoToday,
  };
  return { ...services, write: createWriter(services) };
}
