import { formatDate, formatMoney, formatNumber, formatPercent } from '@entitybook/core/common';
import {
  capTable,
  heldOfGrant,
  holderOn,
  percentOf,
  valueOfHoldings,
  type Grant,
} from '@entitybook/core/equity';

import {
  Button,
  EmptyState,
  Footer,
  MissingScreen,
  open,
  PageList,
  recordScreen,
  RowCard,
  Screen,
  Section,
  StatCard,
  StatGrid,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { grantMeta } from '../../domain/choices';
import { equityTabOf, linkIn } from '../../domain/links';
import { stringsFor } from '../../strings';
import { grantLook, LEDGER_LOOK } from '../components/rows';

function Holder({ records, row: member }: RecordScreenProps<'members'>) {
  const t = stringsFor(records);
  const today = useToday();
  if (!member) return <MissingScreen />;

  const holder = holderOn(records, member.id, today);
  const { issued = 0, vested = 0, holdings = [] } = holder ?? {};
  const value = holder && valueOfHoldings(records, holdings, today);
  const percent = formatPercent(percentOf(issued, capTable(records, today).totals.issued));
  const heldIds = new Set(holdings.map(({ account }) => account.grant.id));
  const ownGrants = records.grants.filter((grant) => grant.memberId === member.id);
  const grants = records.grants.filter(
    (grant) => grant.memberId === member.id || heldIds.has(grant.id),
  );
  const departures = records.departures.filter(({ memberId }) => memberId === member.id);
  const canLeave = ownGrants.some(({ grantDate }) =>
    departures.every(({ date }) => date < grantDate),
  );
  const go = (path: string) => () => open(linkIn(records, path));

  const renderGrant = (grant: Grant) => (
    <RowCard
      {...grantLook(grant)}
      title={t('holder.holds', {
        count: heldOfGrant(records, member.id, grant.id, today),
      })}
      meta={grantMeta(records, grant)}
      onPress={go(`grants/${grant.id}`)}
    />
  );

  return (
    <Screen title={member.name} subtitle={records.entity.name} backTo={equityTabOf(records)}>
      <PageList
        items={grants}
        keyOf={(grant) => grant.id}
        renderItem={renderGrant}
        empty={
          <EmptyState icon="ribbon-outline" title={t('holder.none')} help={t('empty.grantsHelp')} />
        }
        header={
          <>
            <StatGrid>
              <StatCard
                icon="pie-chart-outline"
                tone="accent"
                label={t('basis.issued')}
                value={formatNumber(issued)}
                caption={t('holder.ofIssued', { percent })}
              />
              <StatCard
                icon="lock-open-outline"
                tone="success"
                label={t('holder.vested')}
                value={formatNumber(vested)}
                caption={t('grant.unvested', { unvested: formatNumber(issued - vested) })}
              />
              {value && (
                <StatCard
                  icon="trending-up-outline"
                  tone="violet"
                  label={t('holder.value')}
                  value={formatMoney(value)}
                  caption={t(
                    holder.outstanding < issued ? 'holder.netValueHelp' : 'holder.valueHelp',
                  )}
                />
              )}
            </StatGrid>
            {departures.map(({ id, date }) => (
              <RowCard
                key={id}
                {...LEDGER_LOOK.departure}
                title={t('holder.leftOn', { date: formatDate(date) })}
                onPress={go(`departures/${id}`)}
              />
            ))}
            <Section
              title={t('holder.grants')}
              action={{
                label: t('add.grantAction'),
                online: true,
                onPress: go(`grants/new?memberId=${member.id}`),
              }}
            />
          </>
        }
      />
      {canLeave && (
        <Footer>
          <Button
            variant="secondary"
            online
            icon="exit-outline"
            label={t('holder.left')}
            onPress={go(`departures/new?memberId=${member.id}`)}
          />
        </Footer>
      )}
    </Screen>
  );
}

export const HolderScreen = recordScreen('members', Holder);
