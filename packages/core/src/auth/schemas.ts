import { z } from 'zod';
import { aiInfoSchema } from '../assistant/requests';
import { field } from '../common';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const SIGN_IN_CODE_LENGTH = 6;

const address = () => field.email().toLowerCase();
const token = () => z.string().min(1, 'Required').max(200);

const typedPassword = () =>
  z
    .string('Required')
    .min(1, 'Required')
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = typedPassword().min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const signInSchema = z.object({
  email: address(),
  password: typedPassword(),
  /** On a server without mail, false answers `unknown_account` where an account would be made. */
  createAccount: z.boolean().default(true),
});

export const magicLinkSchema = z.object({ email: address() });

const CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const signInCodeSchema = z.object({
  email: address(),
  code: z
    .string('Required')
    .max(40)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(CODE, `Enter the ${SIGN_IN_CODE_LENGTH} digits of the code`),
});

export const verifySchema = z.union([z.object({ token: token() }), signInCodeSchema]);

export const refreshSchema = z.object({ refreshToken: token() });

export const setPasswordSchema = z.object({
  password: newPasswordSchema,
  /** Not needed for a first password, or just after signing in with a link or code. */
  currentPassword: typedPassword().optional(),
});

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const serverInfoSchema = z.object({
  /** Without mail, links and codes are printed in the server's terminal. */
  mail: z.boolean(),
  ai: aiInfoSchema,
  demo: z.boolean(),
  /** The date that the demo is pinned to. */
  today: field.date().nullable(),
});

export type TokenPair = z.output<typeof tokenPairSchema>;
export type ServerInfo = z.output<typeof serverInfoSchema>;
