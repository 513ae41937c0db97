import { formatDate, formatMoney, formatNumber } from '@entitybook/core/common';
import {
  describeEntry,
  heldOfGrant,
  isOptionKind,
  kindOf,
  memberName,
  valueOfHoldings,
  type Grant,
  type Holding,
  type LedgerEntry,
  type LedgerKind,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { open, Row, RowGroup, Text, type IconName } from '@/components';
import type { Tone } from '@/infrastructure/theme';
import { grantMeta } from '../../domain/choices';
import { entryLink, linkIn } from '../../domain/links';
import { entryKey, isDerived } from '../../domain/list-items';
import { t } from '../../strings';

export const LEDGER_LOOK: Record<LedgerKind, { icon: IconName; tone: Tone }> = {
  grant: { icon: 'ribbon-outline', tone: 'success' },
  exercise: { icon: 'key-outline', tone: 'accent' },
  repurchase: { icon: 'return-down-back-outline', tone: 'warning' },
  cancellation: { icon: 'close-circle-outline', tone: 'warning' },
  forfeiture: { icon: 'close-circle-outline', tone: 'warning' },
  expiry: { icon: 'hourglass-outline', tone: 'warning' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'violet' },
  conversion: { icon: 'shuffle-outline', tone: 'violet' },
  acceleration: { icon: 'flash-outline', tone: 'accent' },
  departure: { icon: 'exit-outline', tone: 'neutral' },
  split: { icon: 'git-branch-outline', tone: 'primary' },
  authorized: { icon: 'layers-outline', tone: 'primary' },
  pool: { icon: 'people-outline', tone: 'primary' },
};

interface EntryRowProps {
  records: EntityRecords;
  entry: LedgerEntry;
  link?: string;
}

export function EntryRow({ records, entry, link }: EntryRowProps) {
  const { title, detail } = describeEntry(records, entry);
  return (
    <Row
      {...LEDGER_LOOK[entry.kind]}
      title={title}
      meta={formatDate(entry.date)}
      onPress={link ? () => open(link) : undefined}
    >
      {detail ? <Text variant="meta">{detail}</Text> : null}
    </Row>
  );
}

export function EntryGroup({
  records,
  entries,
}: {
  records: EntityRecords;
  entries: LedgerEntry[];
}) {
  return (
    <RowGroup>
      {entries.map((entry) => (
        <EntryRow
          key={entryKey(entry)}
          records={records}
          entry={entry}
          link={isDerived(entry) ? undefined : entryLink(records, entry)}
        />
      ))}
    </RowGroup>
  );
}

export const grantLook = (grant: Grant) =>
  isOptionKind(kindOf(grant))
    ? ({ icon: 'key-outline', tone: 'violet' } as const)
    : ({ icon: 'ribbon-outline', tone: 'accent' } as const);

export function GrantRow({
  records,
  grant,
  asOf,
}: {
  records: EntityRecords;
  grant: Grant;
  asOf?: string;
}) {
  const held =
    asOf && grant.grantDate <= asOf
      ? heldOfGrant(records, grant.memberId, grant.id, asOf)
      : grant.shares;
  return (
    <Row
      {...grantLook(grant)}
      title={memberName(records, grant.memberId)}
      meta={grantMeta(records, grant)}
      trailing={formatNumber(grant.shares)}
      onPress={() => open(linkIn(records, `grants/${grant.id}`))}
    >
      {held !== grant.shares && <Text variant="meta">{t('holder.holds', { count: held })}</Text>}
    </Row>
  );
}

/** "Worth $200,000", or nothing before the first valuation. */
export function Worth(props: {
  records: EntityRecords;
  holdings: readonly Holding[];
  date: string;
}) {
  const value = valueOfHoldings(props.records, props.holdings, props.date);
  return value && <Text variant="meta">{t('grant.worth', { value: formatMoney(value) })}</Text>;
}
