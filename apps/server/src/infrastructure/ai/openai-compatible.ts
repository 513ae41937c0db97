import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { reviewResultSchema, reviewSections } from '@entitybook/core/assistant';
import {
  APICallError,
  extractJsonMiddleware,
  extractReasoningMiddleware,
  generateText,
  NoObjectGeneratedError,
  Output,
  wrapLanguageModel,
  type FinishReason,
} from 'ai';
import { z } from 'zod';
import { AiFailure, type AiFailureReason, type AiProvider } from './ai-provider';
import { chatPrompt, reviewPrompt } from './prompts';

export interface AiSettings {
  /** The address under which `/chat/completions` is served. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** Under the app's 120 s, so that the app hears why the call failed. */
const TIMEOUT_MS = 110_000;

const CODE_FENCE = /^\s*```(?:json)?|```\s*$/g;

const UNFINISHED: Partial<Record<FinishReason, AiFailureReason>> = {
  length: 'cut_off',
  'content-filter': 'refused',
  error: 'unreachable',
};

function reasonForStatus(status: number | undefined): AiFailureReason {
  if (status === undefined) return 'unreachable';
  if (status === 429) return 'rate_limited';
  if (status === 408 || status === 504) return 'timeout';
  if (status >= 500) return 'unreachable';
  if (status < 300) return 'malformed';
  return [400, 413, 422].includes(status) ? 'rejected' : 'misconfigured';
}

function failureOf(error: unknown): AiFailure {
  if (error instanceof AiFailure) return error;
  if (APICallError.isInstance(error)) {
    return new AiFailure(reasonForStatus(error.statusCode), error.statusCode);
  }
  const finishReason = NoObjectGeneratedError.isInstance(error) ? error.finishReason : undefined;
  return new AiFailure((finishReason && UNFINISHED[finishReason]) ?? 'malformed');
}

export function openAiCompatibleProvider(settings: AiSettings): AiProvider {
  const { baseUrl, model, apiKey, timeoutMs = TIMEOUT_MS } = settings;
  const endpoint = createOpenAICompatible({
    name: 'operator',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
    // The owner agreed to send content to this host, and to no other that it redirects to.
    fetch: (url, init) => fetch(url, { ...init, redirect: 'manual' }),
  });
  // Local models often think aloud in <think> tags, and put JSON in a code fence.
  const chatModel = wrapLanguageModel({
    model: endpoint.chatModel(model),
    middleware: extractReasoningMiddleware({ tagName: 'think' }),
  });
  const reviewModel = wrapLanguageModel({
    model: chatModel,
    middleware: extractJsonMiddleware({ transform: (text) => text.replace(CODE_FENCE, '') }),
  });

  async function generate<Reply>(
    options: Parameters<typeof generateText>[0],
    signal: AbortSignal | undefined,
    read: (reply: { text: string; output: unknown }) => Reply,
  ) {
    const timeout = AbortSignal.timeout(timeoutMs);
    const abortSignal = AbortSignal.any(signal ? [signal, timeout] : [timeout]);
    try {
      // A retry costs the operator money and the user time, so it is the user's choice.
      const reply = await generateText({ ...options, abortSignal, maxRetries: 0 });
      const unfinished = UNFINISHED[reply.finishReason];
      if (unfinished) throw new AiFailure(unfinished);
      return read(reply);
    } catch (error) {
      throw abortSignal.aborted ? new AiFailure('timeout') : failureOf(error);
    }
  }

  return {
    info: { mode: 'provider', host: new URL(baseUrl).host, model },

    chat: (request, signal) =>
      generate({ model: chatModel, ...chatPrompt(request) }, signal, ({ text }) =>
        z.string().trim().min(1).parse(text),
      ),

    review(request, signal) {
      const schema: z.ZodType<object> = reviewSections[request.kind];
      const options = {
        model: reviewModel,
        output: Output.object({ schema, name: request.kind }),
        ...reviewPrompt(request, z.toJSONSchema(schema)),
      };
      return generate(options, signal, ({ output }) =>
        reviewResultSchema.parse({ ...(output as object), kind: request.kind }),
      );
    },
  };
}
