import { COUNTRIES, US_STATES } from '@entitybook/core/entities';
import type { Choice } from '@/components';
import { t } from '../../strings';

export const STATE_CHOICES: Choice[] = US_STATES.map(({ code, name }) => ({
  value: code,
  label: name,
  help: code,
}));

export const JURISDICTION_CHOICES: Choice[] = [
  ...STATE_CHOICES,
  ...COUNTRIES.map(({ code, name }) => ({ value: code, label: name, help: t('form.country') })),
];
