import {
  electionApplies,
  isOptionKind,
  kindOf,
  type Grant,
  type GrantStanding,
  type ShareEventKind,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { confirm, goBack, showOptions, useTask } from '@/components';
import { saveChanges } from '@/infrastructure/store';
import { equityTabOf } from '../../domain/links';
import { t } from '../../strings';
import { addOption, eventOption } from '../add-options';

/** Only the events that this grant could have today. */
function eventOptions(records: EntityRecords, grant: Grant, standing: GrantStanding) {
  const { holdings, unexercised, unvested, departure } = standing;
  const hasStock = holdings.some((holding) => holding.vestedStock + holding.unvestedStock > 0);
  const applies: [ShareEventKind, boolean][] = [
    ['transfer', hasStock],
    ['repurchase', hasStock],
    ['conversion', hasStock && records.shareClasses.length > 1],
    ['acceleration', unvested > 0],
    ['cancellation', true],
    ['expiry', unexercised > 0],
  ];
  return [
    ...(isOptionKind(kindOf(grant))
      ? [addOption(records, 'exercise', `?grantId=${grant.id}`)]
      : []),
    ...(departure
      ? []
      : [
          {
            ...addOption(records, 'departure', `?memberId=${grant.memberId}`),
            label: t('holder.left'),
          },
        ]),
    ...applies
      .filter(([, isPossible]) => isPossible)
      .map(([kind]) => eventOption(records, kind, grant.id)),
  ];
}

export function useGrantActions(records: EntityRecords, grant: Grant, standing: GrantStanding) {
  const { run, error } = useTask();
  const { id, version } = grant;

  async function remove() {
    const question = { title: t('grant.deleteTitle'), message: t('grant.deleteHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('grant.delete'), destructive: true })))
      return;
    await saveChanges([{ op: 'delete', type: 'grants', id }]);
    goBack(equityTabOf(records));
  }

  const startClock = () =>
    saveChanges([{ op: 'update', type: 'grants', id, version, fields: { needs83b: true } }]);
  const lacksClock = electionApplies(grant) && !grant.needs83b && !grant.election83bFiled;

  return {
    error,
    recordEvent: () => showOptions(t('grant.record'), eventOptions(records, grant, standing)),
    remove: () => run(remove),
    startClock: lacksClock ? () => run(startClock) : undefined,
  };
}
