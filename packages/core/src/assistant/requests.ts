import { z } from 'zod';
import { field } from '../common';
import { AI_LIMITS } from './caps';
import { reviewResultSchema } from './review-results';
import { GROUND_TYPES, MESSAGE_ROLES, REVIEW_KINDS } from './schemas';

/** Where a server sends AI content. `sample` is the stand-in, which sends nothing anywhere. */
export const aiInfoSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('off') }),
  z.object({ mode: z.literal('sample') }),
  z.object({ mode: z.literal('provider'), host: z.string(), model: z.string() }),
]);

const sourceText = { text: field.text(AI_LIMITS.textCharacters), isTruncated: field.flag() };

const turnSchema = z.object({
  role: field.choice(MESSAGE_ROLES),
  content: field.text(AI_LIMITS.turnCharacters),
});

export const chatRequestSchema = z.object({
  grounding: z.object({ type: field.choice(GROUND_TYPES), ...sourceText }),
  turns: z
    .array(turnSchema)
    .max(AI_LIMITS.turns, `Send at most the last ${AI_LIMITS.turns} turns`)
    .refine((turns) => turns.at(-1)?.role === 'user', 'The last turn must be a question'),
});

export const chatReplySchema = z.object({ answer: z.string(), isSample: z.boolean() });

export const reviewRequestSchema = z.object({ kind: field.choice(REVIEW_KINDS), ...sourceText });

export const reviewReplySchema = z.object({
  result: reviewResultSchema,
  isSample: z.boolean(),
  isTruncated: z.boolean(),
});

export type AiInfo = z.output<typeof aiInfoSchema>;
export type Turn = z.output<typeof turnSchema>;
export type ChatRequest = z.output<typeof chatRequestSchema>;
export type ChatReply = z.output<typeof chatReplySchema>;
export type ReviewRequest = z.output<typeof reviewRequestSchema>;
export type ReviewReply = z.output<typeof reviewReplySchema>;
