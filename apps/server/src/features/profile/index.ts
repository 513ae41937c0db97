import { PLANS, profileSchema } from '@entitybook/core/account';
import { field } from '@entitybook/core/common';
import { z } from 'zod';
import { named } from '../../infrastructure/http';
import type { Feature } from '../feature';
import { changeProfile, readProfileRow, toProfile } from './queries';

export * from './queries';

const described = { tags: ['Profile'], response: { 200: named('Profile', profileSchema) } };
const planBody = z.object({ plan: field.choice(PLANS) });
const consentBody = z.object({ consent: z.boolean() });

export const profile: Feature = {
  routes(api, { db, write }) {
    api.get('/profile', { schema: { ...described, operationId: 'getProfile' } }, async (request) =>
      toProfile(await readProfileRow(db, request.session.ownerId)),
    );

    api.put(
      '/profile/plan',
      { schema: { ...described, operationId: 'setPlan', body: planBody } },
      ({ session, body }) => changeProfile(write, session.ownerId, () => ({ plan: body.plan })),
    );

    api.put(
      '/profile/ai-consent',
      { schema: { ...described, operationId: 'setAiConsent', body: consentBody } },
      ({ session, body }) =>
        changeProfile(write, session.ownerId, ({ owner, now }) =>
          body.consent
            ? { ai_consent_at: owner.ai_consent_at ?? now.toISOString(), ai_consent_revoked: 0 }
            : { ai_consent_at: null, ai_consent_revoked: 1 },
        ),
    );
  },
};
