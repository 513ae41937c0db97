import { laterOf } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import { ask } from '@/components';
import { saveChanges, storedPortfolio, useToday } from '@/infrastructure/store';
import { removalSummary } from '../../domain/removal-summary';
import { t } from '../../strings';

/** Asks, then deletes the entity or marks it as dissolved. Resolves with what was done. */
export function useEntityRemoval() {
  const today = useToday();
  return async (records: EntityRecords) => {
    const { id, name, status, formationDate } = records.entity;
    const dissolve = {
      value: 'dissolved',
      label: t('remove.dissolve'),
      variant: 'secondary',
    } as const;
    const outcome = await ask<'dissolved' | 'deleted'>({
      title: t('remove.title', { name }),
      message: removalSummary(storedPortfolio(), records),
      answers: [
        ...(status === 'dissolved' ? [] : [dissolve]),
        { value: 'deleted', label: t('remove.confirm'), variant: 'danger' },
      ],
    });
    if (outcome === 'deleted') await saveChanges([{ op: 'delete', type: 'entities', id }]);
    if (outcome === 'dissolved') {
      const fields = { status: outcome, dissolutionDate: laterOf(today, formationDate ?? today) };
      await saveChanges([{ op: 'update', type: 'entities', id, fields }]);
    }
    return outcome;
  };
}
