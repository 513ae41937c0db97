import { z } from 'zod';
import { field } from '../common';

export const PLANS = ['free', 'paid'] as const;

export const profileSchema = z.object({
  id: field.id(),
  email: z.string(),
  createdAt: field.timestamp(),
  plan: field.choice(PLANS),
  hasPassword: z.boolean(),
  aiConsentAt: field.timestamp().nullable(),
  /** Tells someone who revoked consent from someone who was never asked. */
  aiConsentRevoked: z.boolean(),
  wrappedVaultKey: z.string().nullable(),
  keySalt: z.string().nullable(),
  keyIterations: z.int().nullable(),
});

export type Profile = z.output<typeof profileSchema>;
export type Plan = Profile['plan'];
