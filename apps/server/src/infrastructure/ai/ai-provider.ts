import type { AiInfo, ChatRequest, ReviewRequest, ReviewResult } from '@entitybook/core/assistant';

/** Both calls throw `AiFailure`, and give up when `signal` aborts. */
export interface AiProvider {
  info: Exclude<AiInfo, { mode: 'off' }>;
  chat(request: ChatRequest, signal?: AbortSignal): Promise<string>;
  review(request: ReviewRequest, signal?: AbortSignal): Promise<ReviewResult>;
}

export type AiFailureReason =
  | 'timeout'
  | 'rate_limited'
  | 'refused'
  | 'cut_off'
  | 'malformed'
  | 'rejected'
  | 'misconfigured'
  | 'unreachable';

/** It has no `cause`: the SDK's errors hold the prompt and the reply, which must not reach a log. */
export class AiFailure extends Error {
  constructor(
    readonly reason: AiFailureReason,
    readonly providerStatus?: number,
  ) {
    super(`The AI call failed: ${reason}`);
  }
}
