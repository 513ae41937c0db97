import {
  chatReplySchema,
  chatRequestSchema,
  keepTrueQuotes,
  reviewReplySchema,
  reviewRequestSchema,
} from '@entitybook/core/assistant';
import type { Feature } from '../feature';
import { callProvider } from './call-provider';

const tags = ['AI'];

/** Neither route stores anything. The app saves chats and reviews itself, sealed. */
export const assistant: Feature = {
  routes(api, services) {
    const isSample = services.ai?.info.mode === 'sample';

    api.post(
      '/ai/chat',
      {
        schema: {
          tags,
          operationId: 'aiChat',
          body: chatRequestSchema,
          response: { 200: chatReplySchema },
        },
      },
      (request, reply) =>
        callProvider(services, request, reply, async (ai, signal) => ({
          answer: await ai.chat(request.body, signal),
          isSample,
        })),
    );

    api.post(
      '/ai/review',
      {
        schema: {
          tags,
          operationId: 'aiReview',
          body: reviewRequestSchema,
          response: { 200: reviewReplySchema },
        },
      },
      (request, reply) =>
        callProvider(services, request, reply, async (ai, signal) => ({
          result: keepTrueQuotes(await ai.review(request.body, signal), request.body.text),
          isTruncated: request.body.isTruncated,
          isSample,
        })),
    );
  },
};
