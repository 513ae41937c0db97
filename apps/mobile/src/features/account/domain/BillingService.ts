import type { Plan } from '@entitybook/core/account';

/** All that the app asks of whoever takes payments. */
export interface BillingService {
  getPlan(): Promise<Plan>;
  purchase(planId: Plan): Promise<void>;
  restore(): Promise<Plan>;
}
