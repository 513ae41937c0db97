import {
  isOptionKind,
  kindOf,
  usesPercentages,
  type ShareEventKind,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { open, showOptions, type IconName, type SheetOption } from '@/components';
import { linkIn } from '../domain/links';
import { stringsFor } from '../strings';
import { LEDGER_LOOK } from './components/rows';

type Addable =
  | 'grant'
  | 'shareClass'
  | 'exercise'
  | 'valuation'
  | 'departure'
  | 'split'
  | 'authorized'
  | 'pool'
  | 'safe'
  | 'owners'
  | 'setUp';

const ADDABLE: Record<Addable, { icon: IconName; path: string }> = {
  setUp: { icon: 'rocket-outline', path: 'quick-setup' },
  owners: { icon: 'pie-chart-outline', path: 'owners' },
  grant: { icon: 'ribbon-outline', path: 'grants/new' },
  shareClass: { icon: 'layers-outline', path: 'share-classes/new' },
  exercise: { icon: 'key-outline', path: 'exercises/new' },
  valuation: { icon: 'trending-up-outline', path: 'valuations/new' },
  departure: { icon: 'exit-outline', path: 'departures/new' },
  split: { icon: 'git-branch-outline', path: 'splits/new' },
  authorized: { icon: 'resize-outline', path: 'authorized-changes/new' },
  pool: { icon: 'people-outline', path: 'option-pools/new' },
  safe: { icon: 'cash-outline', path: 'safes/new' },
};

export function addOption(records: EntityRecords, what: Addable, query = '') {
  const t = stringsFor(records);
  const { icon, path } = ADDABLE[what];
  const onPress = () => open(linkIn(records, `${path}${query}`));
  return { label: t(`add.${what}`), help: t(`add.${what}Help`), icon, online: true, onPress };
}

export function eventOption(
  records: EntityRecords,
  kind: ShareEventKind,
  grantId = '',
): SheetOption {
  const t = stringsFor(records);
  return {
    ...LEDGER_LOOK[kind],
    label: t(`events.${kind}`),
    help: t(`eventHelp.${kind}`),
    online: true,
    onPress: () => open(linkIn(records, `share-events/new?kind=${kind}&grantId=${grantId}`)),
  };
}

function rarerOptions(records: EntityRecords): SheetOption[] {
  const option = (what: Addable) => addOption(records, what);
  const hasOptions = records.grants.some((grant) => isOptionKind(kindOf(grant)));
  const onGrants = [
    option('departure'),
    eventOption(records, 'transfer'),
    eventOption(records, 'repurchase'),
  ];
  return [
    ...(hasOptions ? [option('exercise')] : []),
    ...(records.grants.length > 0 ? onGrants : []),
    option('valuation'),
    option('safe'),
    ...(records.shareClasses.length > 0
      ? [option('pool'), option('authorized'), option('split')]
      : []),
  ];
}

/** The everyday records first; the rest wait one tap further. */
export function addOptions(records: EntityRecords): SheetOption[] {
  const t = stringsFor(records);
  if (usesPercentages(records)) return [addOption(records, 'owners')];
  const label = t('add.other');
  return [
    ...(records.shareClasses.length === 0 ? [addOption(records, 'setUp')] : []),
    addOption(records, 'grant'),
    addOption(records, 'shareClass'),
    {
      label,
      help: t('add.otherHelp'),
      icon: 'ellipsis-horizontal',
      online: true,
      onPress: () => void showOptions(label, rarerOptions(records)),
    },
  ];
}
