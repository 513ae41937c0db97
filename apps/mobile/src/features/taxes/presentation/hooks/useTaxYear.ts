import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { taxYearsOf } from '@entitybook/core/taxes';
import { choicesOf } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

/** The year on show. It opens on that of the next payment, and does not jump when that is paid. */
export function useTaxYear(entityId: string | null) {
  const { years, current } = taxYearsOf(usePortfolio(), entityId, useToday());
  const linked = Number(useLocalSearchParams<{ year?: string }>().year);
  const [year, setYear] = useState(years.includes(linked) ? linked : current);
  const chips = {
    label: t('year'),
    choices: choicesOf(years, String),
    value: year,
    onChange: setYear,
  };
  return { year, chips };
}
