import { field, sumOf } from '@entitybook/core/common';
import { byName } from '@entitybook/core/entities';
import { identityOf } from '@entitybook/core/people';
import { findEntity, type EntityRecords, type Portfolio } from '@entitybook/core/records';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useZodForm, type Choice } from '@/components';
import { newId } from '@/infrastructure/crypto';
import {
  refresh,
  saveChanges,
  storedPortfolio,
  usePortfolio,
  useToday,
} from '@/infrastructure/store';
import {
  latestOwners,
  ME,
  needsName,
  ownerChanges,
  ownersSchema,
  SOMEONE_NEW,
  type OwnerEntries,
} from '../../domain/owner-entries';
import { t } from '../../strings';

const percentSchema = field.percent();

function ownerChoices(portfolio: Portfolio, { entity, members }: EntityRecords): Choice[] {
  const otherEntities = portfolio.entities
    .map((records) => records.entity)
    .filter(({ id }) => id !== entity.id);
  const people = members.filter((member) => identityOf(member) === member.id);
  return [
    { value: ME, label: t('me') },
    { value: SOMEONE_NEW, label: t('form.someoneNew') },
    ...otherEntities
      .sort(byName)
      .map(({ id, name }) => ({ value: id, label: name, help: t('owners.yourEntity') })),
    ...people.sort(byName).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function useOwnersForm(records: EntityRecords) {
  const portfolio = usePortfolio();
  const today = useToday();
  const [opened] = useState(() => latestOwners(records, today, newId));
  const [seen, setSeen] = useState(records);
  const form = useZodForm(ownersSchema(portfolio), opened);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'owners' });
  const typed: Record<string, unknown>[] = useWatch({ control: form.control, name: 'owners' });
  const total = sumOf(typed.map(({ percent }) => percentSchema.safeParse(percent).data ?? 0));

  function add() {
    const percent = total.lt(100) ? total.neg().plus(100).toFixed() : '';
    append(
      { who: SOMEONE_NEW, name: null, percent, newMemberId: newId() },
      { focusName: `owners.${fields.length}.name` },
    );
  }

  /** The owners are several rows, so no one version can show that another device changed them. */
  async function save(entries: OwnerEntries) {
    await refresh();
    const latest = findEntity(storedPortfolio(), records.entity.id) ?? records;
    if (!isEqual([latest.grants, latest.shareEvents], [seen.grants, seen.shareEvents])) {
      setSeen(latest);
      throw new Error(t('form.conflict'));
    }
    await saveChanges(ownerChanges(storedPortfolio(), latest, entries, newId));
  }

  return {
    form,
    total,
    add,
    remove,
    rows: fields.map(({ id }, index) => ({
      key: id,
      who: typed[index]?.who,
      asksName: needsName(typed[index]?.who, portfolio),
    })),
    choices: ownerChoices(portfolio, records),
    isFirstEntry: seen.grants.length === 0,
    save,
  };
}
