import { api } from '@/infrastructure/api';
import { setProfile } from '@/infrastructure/store';
import type { BillingService } from '../domain/BillingService';

async function getPlan() {
  const { data: profile } = await api.getProfile();
  setProfile(profile);
  return profile.plan;
}

/** Flips the plan on our own server, and charges nothing. */
export const billing: BillingService = {
  getPlan,
  purchase: async (plan) => setProfile((await api.setPlan({ body: { plan } })).data),
  restore: getPlan,
};
