import { z } from 'zod';

export const KEY_ITERATIONS = 310_000;
/** Bounds the time that a damaged profile or archive can make a device spend. */
const MOST_KEY_ITERATIONS = 10_000_000;
export const SALT_BYTES = 16;
export const SHORTEST_PASSPHRASE = 12;
/** What AES-GCM adds to a file. */
export const TAG_BYTES = 16;

/** The vault key as the server and an archive hold it: of no use without the passphrase. */
export const keyWrappingSchema = z.object({
  wrappedVaultKey: z.base64().length(80),
  keySalt: z.base64().min(24).max(88),
  keyIterations: z.int().min(KEY_ITERATIONS).max(MOST_KEY_ITERATIONS),
});

export type KeyWrapping = z.output<typeof keyWrappingSchema>;

export const vaultKeyInputSchema = keyWrappingSchema.extend({
  /** Derived from the vault key. It shows that a new wrapping comes from someone who holds it. */
  verifier: z.base64().length(44),
});

export type VaultKeyInput = z.output<typeof vaultKeyInputSchema>;

const TOO_SHORT = `Use at least ${SHORTEST_PASSPHRASE} characters`;

const normalised = (passphrase: string) => passphrase.normalize('NFC');

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string(TOO_SHORT)
      .refine(
        (typed) => Array.from(normalised(typed).trim()).length >= SHORTEST_PASSPHRASE,
        TOO_SHORT,
      ),
    repeated: z.string('Type it once more'),
  })
  .refine(({ passphrase, repeated }) => normalised(passphrase) === normalised(repeated), {
    path: ['repeated'],
    message: 'The two passphrases differ',
  });

export const passphraseSchema = z.string('Required');
