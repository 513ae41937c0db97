import { z } from 'zod';

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be IP addresses or CIDR ranges, with commas between them',
});

export const transportSettings = {
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  WEB_DIR: z.string().optional(),
};

export interface TransportConfig extends z.output<z.ZodObject<typeof transportSettings>> {
  HOST: string;
  PUBLIC_URL?: string;
  SMTP_URL?: string;
  /** Set only by `npm run dev`, whose clients are Expo's own server and a phone nearby. */
  development?: boolean;
}

export const hasHttpsAddress = (config: TransportConfig) =>
  config.PUBLIC_URL?.startsWith('https://') ?? false;
