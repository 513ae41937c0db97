import type { ReviewKind, ReviewResult } from '@entitybook/core/assistant';
import type { AiProvider } from './ai-provider';

const SUMMARY = 'This is a sample review. No model read your document.';

const ANSWER = `This is a **sample answer**. No model read your question.

With a real provider, an answer here would:

- draw on the entity, document or text that you chose
- repeat the figures that the app computed
- say so when the material does not hold the answer`;

const sampleReviews = (opening: string | null): Record<ReviewKind, ReviewResult> => ({
  contract: {
    kind: 'contract',
    summary: SUMMARY,
    keyTerms: [
      { term: 'Parties', detail: 'Who signs, and in what role.', quote: opening },
      { term: 'Term', detail: 'When the contract starts, and how it ends.', quote: null },
    ],
    flaggedClauses: [
      {
        clause: 'Automatic renewal',
        concern: 'A clause like this renews the contract unless notice is given in time.',
        severity: 'medium',
        quote: null,
      },
    ],
    questions: ['How much notice ends the contract?', 'Is liability capped for both parties?'],
  },
  tax_form: {
    kind: 'tax_form',
    summary: SUMMARY,
    amounts: [
      {
        label: 'Ordinary business income',
        amount: '$0',
        explanation: 'A line like this shows your share of the profit, paid out or not.',
        quote: opening,
      },
    ],
  },
  filing: {
    kind: 'filing',
    summary: SUMMARY,
    actions: [
      {
        action: 'Note the due date',
        detail: 'Add it under Compliance to be reminded.',
        due: null,
        quote: opening,
      },
    ],
  },
});

/** Canned replies for tests and the demo. The app marks each of them as a sample. */
export const sampleAiProvider: AiProvider = {
  info: { mode: 'sample' },
  chat: async () => ANSWER,
  review: async ({ kind, text }) => sampleReviews(text.match(/^.{1,120}$/m)?.[0] ?? null)[kind],
};
