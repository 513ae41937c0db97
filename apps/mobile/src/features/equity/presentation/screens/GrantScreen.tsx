import { formatNumber } from '@entitybook/core/common';
import {
  className,
  electionsOf,
  GRANT_KIND_NAMES,
  grantStanding,
  grantWarnings,
  hasVesting,
  kindOf,
  memberName,
  type Grant,
  type GrantStanding,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  Card,
  Column,
  Fact,
  Footer,
  IconButton,
  IconTile,
  Inline,
  MissingScreen,
  Notice,
  open,
  Page,
  recordScreen,
  RowGroup,
  Screen,
  Section,
  Text,
  type RecordScreenProps,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { grantMeta } from '../../domain/choices';
import { equityTabOf, linkIn } from '../../domain/links';
import { isDerived } from '../../domain/list-items';
import { stringsFor, t } from '../../strings';
import { ElectionCard } from '../components/election/ElectionCard';
import { GrantFacts } from '../components/grant/GrantFacts';
import { VestingCard } from '../components/grant/VestingCard';
import { EntryGroup, grantLook } from '../components/rows';
import { useGrantActions } from '../hooks/useGrantActions';
import { GrantForm } from './GrantFormScreen';

interface DetailProps {
  records: EntityRecords;
  grant: Grant;
  standing: GrantStanding;
}

/** What has happened since the grant, and where its shares are now. */
function SinceTheGrant({ records, standing }: DetailProps) {
  const today = useToday();
  const entries = standing.entries.filter(
    (entry) => entry.kind !== 'grant' && (entry.date <= today || !isDerived(entry)),
  );
  if (entries.length === 0) return null;
  return (
    <>
      {standing.holdings.length > 0 && (
        <Section title={t('grant.holdings')}>
          <RowGroup>
            {standing.holdings.map(({ lot }) => (
              <Fact
                key={lot.memberId + lot.shareClassId}
                label={`${memberName(records, lot.memberId)} · ${className(records, lot.shareClassId)}`}
                value={formatNumber(lot.shares)}
                onPress={() => open(linkIn(records, `holders/${lot.memberId}`))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('grant.history')}>
        <EntryGroup records={records} entries={entries} />
      </Section>
    </>
  );
}

function GrantDetail(props: DetailProps) {
  const { records, grant, standing } = props;
  const t = stringsFor(records);
  const actions = useGrantActions(records, grant, standing);
  const elections = electionsOf(records, useToday()).filter((election) => election.grant === grant);
  const edit = () => open(linkIn(records, `grants/${grant.id}/edit`));
  return (
    <Screen
      title={t('grant.title', { kind: GRANT_KIND_NAMES[kindOf(grant)] })}
      subtitle={records.entity.name}
      backTo={equityTabOf(records)}
      actions={<IconButton online icon="create-outline" label={t('grant.edit')} onPress={edit} />}
    >
      <Page>
        <Card onPress={() => open(linkIn(records, `holders/${grant.memberId}`))}>
          <Inline gap="md">
            <IconTile name={grantLook(grant).icon} tone={grantLook(grant).tone} size={64} />
            <Column gap="none" grow>
              <Text variant="figure">{formatNumber(grant.shares)}</Text>
              <Text variant="strong">{memberName(records, grant.memberId)}</Text>
              <Text variant="meta">{grantMeta(records, grant)}</Text>
              {standing.splitAdjusted !== grant.shares && (
                <Text variant="meta">
                  {t('grant.afterSplits', { count: standing.splitAdjusted })}
                </Text>
              )}
            </Column>
          </Inline>
        </Card>
        {grantWarnings(records, grant).map((warning) => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
        {actions.startClock && (
          <Notice message={t('election.suggested')}>
            <Button
              variant="secondary"
              compact
              online
              label={t('election.startClock')}
              onPress={actions.startClock}
            />
          </Notice>
        )}
        {elections.map((election) => (
          <ElectionCard key={election.id} election={election} />
        ))}
        {hasVesting(grant) && <VestingCard grant={grant} standing={standing} />}
        <GrantFacts {...props} />
        <SinceTheGrant {...props} />
        <Button
          variant="danger"
          online
          icon="trash-outline"
          label={t('grant.delete')}
          onPress={actions.remove}
        />
      </Page>
      <Footer>
        {actions.error && <Notice tone="danger" message={actions.error} />}
        <Button online label={t('grant.record')} onPress={actions.recordEvent} />
      </Footer>
    </Screen>
  );
}

function GrantOrNew({ records, row }: RecordScreenProps<'grants'>) {
  const today = useToday();
  if (!row) return <GrantForm records={records} row={row} />;
  const standing = grantStanding(records, row, today);
  return standing ? (
    <GrantDetail records={records} grant={row} standing={standing} />
  ) : (
    <MissingScreen />
  );
}

export const GrantScreen = recordScreen('grants', GrantOrNew);
