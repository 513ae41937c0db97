import type { ChatRequest, ReviewRequest } from '@entitybook/core/assistant';
import { api, ApiError } from '@/infrastructure/api';
import { refresh, setProfile, storedProfile } from '@/infrastructure/store';
import { t } from '../strings';

const AI_TIMEOUT_MS = 120_000;

export async function setConsent(consent: boolean) {
  const { data } = await api.setAiConsent({ body: { consent } });
  setProfile(data);
}

/** Comes before every download and call, since consent can be revoked while a screen is open. */
export function requireConsent() {
  if (!storedProfile()?.aiConsentAt) throw new Error(t('off.title'));
}

async function withConsent<Reply>(call: () => Promise<{ data: Reply }>) {
  requireConsent();
  try {
    return (await call()).data;
  } catch (failure) {
    // Revoked on another device.
    if (failure instanceof ApiError && failure.status === 403) void refresh();
    throw failure;
  }
}

export const requestAnswer = (body: ChatRequest) =>
  withConsent(() => api.aiChat({ body, timeout: AI_TIMEOUT_MS }));

export const requestReview = (body: ReviewRequest) =>
  withConsent(() => api.aiReview({ body, timeout: AI_TIMEOUT_MS }));
