import { formatNumber, formatPercent } from '@entitybook/core/common';
import { holderOn, usesPercentages, type Stake } from '@entitybook/core/equity';
import { open, Row, RowGroup } from '@/components';
import { entryLink, stakeLink } from '../../../domain/links';
import type { ListItem } from '../../../domain/list-items';
import { stringsFor } from '../../../strings';
import type { CapTableView } from '../../hooks/useCapTableView';
import { EntryRow, GrantRow, Worth } from '../rows';

const STAKE_ICONS = {
  holder: 'person-outline',
  pool: 'people-outline',
  safe: 'cash-outline',
} as const;

function StakeRow({ state: { records, asOf }, stake }: { state: CapTableView; stake: Stake }) {
  const t = stringsFor(records);
  const holder = holderOn(records, stake.id, asOf);
  const total = formatNumber(stake.shares);
  return (
    <Row
      icon={STAKE_ICONS[stake.kind]}
      title={stake.name}
      meta={holder ? t('holder.line', { total, vested: formatNumber(holder.vested) }) : total}
      trailing={formatPercent(stake.percent)}
      onPress={() => open(stakeLink(records, stake))}
    >
      {holder && <Worth records={records} holdings={holder.holdings} date={asOf} />}
    </Row>
  );
}

export function ListRow({ state, item }: { state: CapTableView; item: ListItem }) {
  const { records } = state;
  const isEditable = !usesPercentages(records);
  return (
    <RowGroup>
      {'stake' in item && <StakeRow state={state} stake={item.stake} />}
      {'grant' in item && <GrantRow records={records} grant={item.grant} asOf={state.asOf} />}
      {'entry' in item && (
        <EntryRow
          records={records}
          entry={item.entry}
          link={isEditable ? entryLink(records, item.entry) : undefined}
        />
      )}
    </RowGroup>
  );
}
