import { z } from 'zod';

// The descriptions reach the model in the JSON Schema. Strict providers refuse optional fields.
const summary = z.string().describe('Two or three plain sentences on what the document is');
const quote = z
  .string()
  .nullable()
  .describe('A short passage copied exactly from the document, or null');

/** What the model is asked to return for each kind of review. */
export const reviewSections = {
  contract: z.object({
    summary,
    keyTerms: z.array(z.object({ term: z.string(), detail: z.string(), quote })),
    flaggedClauses: z.array(
      z.object({
        clause: z.string().describe('A short name for the clause'),
        concern: z.string().describe('Why it deserves attention'),
        severity: z.enum(['high', 'medium', 'low']),
        quote,
      }),
    ),
    questions: z.array(z.string()).describe('Questions to ask the other party or a lawyer'),
  }),
  tax_form: z.object({
    summary,
    amounts: z.array(
      z.object({
        label: z.string().describe('The line or box'),
        amount: z.string().describe('The amount as the form shows it'),
        explanation: z.string().describe('What it means, in plain language'),
        quote,
      }),
    ),
  }),
  filing: z.object({
    summary,
    actions: z.array(
      z.object({
        action: z.string().describe('One thing to do'),
        detail: z.string(),
        due: z.string().nullable().describe('When, in the words of the document, or null'),
        quote,
      }),
    ),
  }),
};

export const reviewResultSchema = z.discriminatedUnion('kind', [
  reviewSections.contract.extend({ kind: z.literal('contract') }),
  reviewSections.tax_form.extend({ kind: z.literal('tax_form') }),
  reviewSections.filing.extend({ kind: z.literal('filing') }),
]);

export type ReviewResult = z.output<typeof reviewResultSchema>;
