import type { FastifyReply, FastifyRequest } from 'fastify';
import { AiFailure, type AiFailureReason, type AiProvider } from '../../infrastructure/ai';
import { Problem } from '../../infrastructure/http';
import type { Services } from '../../services';
import { countAttempt } from '../auth';
import { readProfileRow } from '../profile';

const CALLS_PER_OWNER = { name: 'ai', attempts: 60, minutes: 60 };

const REFUSALS: Record<AiFailureReason, [status: number, detail: string]> = {
  timeout: [504, 'The AI provider took too long to answer. Try again.'],
  rate_limited: [429, 'The AI provider is busy. Wait a minute, then try again.'],
  refused: [422, 'The AI provider declined to answer. Try again, or ask in other words.'],
  cut_off: [502, 'The answer was cut off before its end. Try again, or ask for less.'],
  malformed: [502, 'The AI provider sent an answer that could not be read. Try again.'],
  rejected: [
    422,
    'The AI provider did not accept the request. The text may be too long for its model.',
  ],
  misconfigured: [
    502,
    'The AI provider refused this server. Its operator should check the AI address, model and key.',
  ],
  unreachable: [502, 'The AI provider could not be reached. Try again in a moment.'],
};

/** Checks consent and the owner's limit, makes the call, and words its failure for the user. */
export async function callProvider<Reply>(
  services: Services,
  { session, log }: FastifyRequest,
  reply: FastifyReply,
  call: (ai: AiProvider, signal: AbortSignal) => Promise<Reply>,
) {
  const caller = new AbortController();
  reply.raw.once('close', () => caller.abort());

  if (!(await readProfileRow(services.db, session.ownerId)).ai_consent_at) {
    throw new Problem(403, 'ai_consent_required', 'Agree to use AI features first.');
  }
  if (!services.ai) throw new Problem(503, 'ai_not_set_up', 'AI is not set up on this server.');
  await countAttempt(services, CALLS_PER_OWNER, session.ownerId);

  try {
    return await call(services.ai, caller.signal);
  } catch (failure) {
    if (!(failure instanceof AiFailure)) throw failure;
    const { reason, providerStatus } = failure;
    if (!caller.signal.aborted) log.warn({ reason, providerStatus }, 'An AI call failed');
    const [status, detail] = REFUSALS[reason];
    throw new Problem(status, `ai_${reason}`, detail);
  }
}
