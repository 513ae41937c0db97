import { US_STATES } from '@entitybook/core/entities';
import { FEDERAL, taxJurisdictionName } from '@entitybook/core/taxes';
import { choicesOf } from '@/components';

export const TAX_JURISDICTION_CHOICES = choicesOf(
  [FEDERAL, ...US_STATES.map(({ code }) => code)],
  taxJurisdictionName,
);
