import type { TaxEstimate } from './schemas';

/** Names one payer's income tax in a year and jurisdiction. A null entity is the owner. */
export interface PlanKey {
  entityId: string | null;
  year: number;
  jurisdiction: string;
}

const payerQuery = (entityId: string | null) => (entityId ? `&entityId=${entityId}` : '');

export const planQuery = ({ entityId, year, jurisdiction }: PlanKey) =>
  `year=${year}&jurisdiction=${jurisdiction}${payerQuery(entityId)}`;

export const planLink = (key: PlanKey) => `/taxes/plan?${planQuery(key)}`;

export const taxDateLink = ({ entityId, ruleKey }: { entityId: string | null; ruleKey: string }) =>
  `/taxes/date?rule=${encodeURIComponent(ruleKey)}${payerQuery(entityId)}`;

export const estimateLink = ({ entityId, id }: Pick<TaxEstimate, 'entityId' | 'id'>) =>
  `/entities/${entityId}/tax-estimates/${id}`;
