import { US_STATES } from '@entitybook/core/entities';
import { FEDERAL, taxJurisdictionName } from '@entitybook/core/taxes';
import type { Choice } from '@/components';

export const TAX_JURISDICTION_CHOICES: Choice[] = [
  { value: FEDERAL, label: taxJurisdictionName(FEDERAL) },
  ...US_STATES.map(({ code, name }) => ({ value: code, label: name, help: code })),
];
