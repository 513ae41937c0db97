import { field } from '@entitybook/core/common';
import { capTable, safeEstimate, type OwnershipBasis } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useState } from 'react';
import { z } from 'zod';
import { useParsedValues, useZodForm } from '@/components';
import { useToday } from '@/infrastructure/store';

export const VIEWS = ['summary', 'holders', 'grants', 'ledger'] as const;

const asOfSchema = z.object({ asOf: field.optional(field.date()) });

/** Which view of the cap table is shown, as of which day, counting what. */
export function useCapTableView(records: EntityRecords) {
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const [chosenBasis, setBasis] = useState<OwnershipBasis>('issued');
  const [query, setQuery] = useState('');
  const dateForm = useZodForm(asOfSchema, { asOf: '' });
  const asOf = useParsedValues(dateForm, asOfSchema)?.asOf ?? today;

  // Two founders and one class count alike in every way, so they are offered no choice.
  const { totals } = capTable(records, asOf);
  const hasSafes = safeEstimate(records, asOf) !== null;
  const differs = hasSafes || totals.outstanding !== totals.fullyDiluted;
  const bases: OwnershipBasis[] = differs ? ['issued', 'outstanding', 'fullyDiluted'] : ['issued'];
  const basis =
    bases.includes(chosenBasis) || (hasSafes && chosenBasis === 'withSafes')
      ? chosenBasis
      : 'issued';

  return {
    records,
    view,
    setView,
    bases,
    basis,
    setBasis,
    hasSafes,
    query,
    setQuery,
    dateForm,
    asOf,
    isToday: asOf === today,
  };
}

export type CapTableView = ReturnType<typeof useCapTableView>;
